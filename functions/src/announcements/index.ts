import {
  BULK_OPTIONS,
  defineCallable,
  defineCreateTrigger,
  defineWriteTrigger,
} from '../core/wiring';
import { fanOutAnnouncement } from './fanOutAnnouncement';
import { followUpAnnouncement } from './followUpAnnouncement';
import { handleResolveAlert, handleSendAlertReminder } from './manageAlert';
import { handleDeleteAnnouncement, handleUpdateAnnouncement } from './manageAnnouncement';
import { syncMemberReads } from './syncMemberReads';

export const updateAnnouncement = defineCallable(handleUpdateAnnouncement);
export const deleteAnnouncement = defineCallable(handleDeleteAnnouncement);
export const sendAlertReminder = defineCallable(handleSendAlertReminder);
export const resolveAlert = defineCallable(handleResolveAlert);

export const onAnnouncementCreated = defineCreateTrigger(
  'announcements',
  fanOutAnnouncement,
  BULK_OPTIONS,
);
export const onAnnouncementWritten = defineWriteTrigger(
  'announcements',
  followUpAnnouncement,
  BULK_OPTIONS,
);
export const syncAnnouncementReads = defineWriteTrigger('memberships', syncMemberReads);
