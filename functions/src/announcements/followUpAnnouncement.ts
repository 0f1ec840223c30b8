import type { Query } from 'firebase-admin/firestore';
import { isActiveAlert, type Announcement } from '../../../src/domain/announcement';
import { deleteMatchingDocuments } from '../core/bulkWrites';
import type { DocumentChange, ServerContext } from '../core/context';
import { readRow } from '../core/documents';
import { deleteNotifications } from '../notifications/deleteNotifications';
import { findAudienceIds } from '../notifications/recipients';
import { notifyOfAnnouncement } from './fanOutAnnouncement';
import { correctNotifications, getWording } from './notificationWording';

function queryReads({ firestore }: ServerContext, announcementId: string): Query {
  return firestore.collection('announcementReads').where('announcementId', '==', announcementId);
}

async function remindUnreadMembers(
  context: ServerContext,
  { id, remindedAt }: Announcement,
): Promise<void> {
  // A late event must not remind anyone of an alert that has been resolved or deleted since.
  const alert = await readRow<Announcement>(context.firestore.doc(`announcements/${id}`));
  if (!alert || !isActiveAlert(alert)) {
    return;
  }
  const [audienceIds, reads] = await Promise.all([
    findAudienceIds(context, alert.complexId, { towerIds: alert.towerIds }),
    queryReads(context, id).select('userId').get(),
  ]);
  const readerIds = new Set(reads.docs.map(read => read.get('userId')));
  await notifyOfAnnouncement(
    context,
    alert,
    { userIds: audienceIds.filter(userId => !readerIds.has(userId)) },
    {
      id: `reminder-${id}-${remindedAt}`,
      type: 'urgent',
      actorId: alert.authorId,
      ...getWording('reminder', alert),
    },
  );
}

function announceResolution(context: ServerContext, alert: Announcement): Promise<void> {
  return notifyOfAnnouncement(
    context,
    alert,
    { towerIds: alert.towerIds },
    {
      id: `resolution-${alert.id}`,
      type: 'alertResolved',
      actorId: alert.resolverId,
      ...getWording('resolution', alert),
    },
  );
}

async function applyCorrection(context: ServerContext, announcementId: string): Promise<void> {
  // Reads the announcement instead of the event, since two corrections can arrive in any order.
  const current = await readRow<Announcement>(
    context.firestore.doc(`announcements/${announcementId}`),
  );
  if (current) {
    await correctNotifications(context, current);
  }
}

/** Does the per-member work of a follow-up in a trigger, which is retried until it completes. */
export async function followUpAnnouncement(
  context: ServerContext,
  { id, before, after }: DocumentChange<Announcement>,
): Promise<void> {
  if (!after) {
    await deleteNotifications(context, 'announcement', id);
    await deleteMatchingDocuments(queryReads(context, id));
  } else if (after.resolvedAt && !before?.resolvedAt) {
    await announceResolution(context, after);
  } else if (after.remindedAt && after.remindedAt !== before?.remindedAt) {
    await remindUnreadMembers(context, after);
  } else if (after.editedAt && after.editedAt !== before?.editedAt) {
    await applyCorrection(context, id);
  }
}
