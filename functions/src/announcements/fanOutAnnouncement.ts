import type { Announcement } from '../../../src/domain/announcement';
import type { ServerContext } from '../core/context';
import { readRow } from '../core/documents';
import { deleteNotifications } from '../notifications/deleteNotifications';
import { notifyAudience, type NotificationEvent } from '../notifications/notifyAudience';
import type { Audience } from '../notifications/recipients';
import { correctNotifications, getWording } from './notificationWording';

type AnnouncementEvent = Pick<NotificationEvent, 'id' | 'type' | 'actorId' | 'title' | 'text'>;

export async function notifyOfAnnouncement(
  context: ServerContext,
  { id, complexId, editedAt }: Announcement,
  audience: Audience,
  event: AnnouncementEvent,
): Promise<void> {
  const target = { targetType: 'announcement', targetId: id } as const;
  await notifyAudience(context, audience, { ...event, ...target, complexId });
  // A deletion or a correction during the fan-out has covered only the notifications that existed then.
  const current = await readRow<Announcement>(context.firestore.doc(`announcements/${id}`));
  if (!current) {
    await deleteNotifications(context, 'announcement', id);
  } else if (current.editedAt !== editedAt) {
    await correctNotifications(context, current);
  }
}

export function fanOutAnnouncement(
  context: ServerContext,
  announcement: Announcement,
): Promise<void> {
  return notifyOfAnnouncement(
    context,
    announcement,
    { towerIds: announcement.towerIds },
    {
      id: `announcement-${announcement.id}`,
      type: announcement.urgency === 'urgent' ? 'urgent' : 'announcement',
      actorId: announcement.authorId,
      ...getWording('announcement', announcement),
    },
  );
}
