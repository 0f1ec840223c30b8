import { BULK_OPTIONS, defineCreateTrigger } from '../core/wiring';
import { fanOutAnnouncement } from './fanOutAnnouncement';

export const onAnnouncementCreated = defineCreateTrigger(
  'announcements',
  fanOutAnnouncement,
  BULK_OPTIONS,
);
