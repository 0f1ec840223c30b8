import type { Announcement } from '../../../src/domain/announcement';
import type { ServerContext } from '../core/context';
import { deleteNotifications } from '../notifications/deleteNotifications';
import { notifyAudience, type NotificationEvent } from '../notifications/notifyAudience';
import type { Audience } from '../notifications/recipients';

type AnnouncementEvent = Pick<NotificationEvent, 'id' | 'type' | 'actorId' | 'title' | 'text'>;

export async function notifyOfAnnouncement(
  context: ServerContext,
  { id, complexId }: Announcement,
  audience: Audience,
  event: AnnouncementEvent,
): Promise<void> {
  const target = { targetType: 'announcement', targetId: id } as const;
  await notifyAudience(context, audience, { ...event, ...target, complexId });
  // A deletion during the fan-out has removed only the notifications that existed then.
  if (!(await context.firestore.doc(`announcements/${id}`).get()).exists) {
    await deleteNotifications(context, 'announcement', id);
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
      title: announcement.title,
      text: announcement.body,
    },
  );
}
