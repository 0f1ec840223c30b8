import type { Announcement } from '../../../src/domain/announcement';
import type { Notification } from '../../../src/domain/notification';
import type { ServerContext } from '../core/context';
import { readRows } from '../core/documents';
import {
  rewriteNotifications,
  type NotificationWording,
} from '../notifications/rewriteNotifications';

/** Each is also the start of its event's id. */
const EVENT_KINDS = ['announcement', 'reminder', 'resolution'] as const;
type EventKind = (typeof EVENT_KINDS)[number];

export function getWording(
  kind: EventKind,
  { title, body, resolutionNote }: Announcement,
): NotificationWording {
  const wordings: Record<EventKind, NotificationWording> = {
    announcement: { title, text: body },
    reminder: { title: `Reminder: ${title}`, text: body },
    resolution: {
      title: `Resolved: ${title}`,
      text: resolutionNote ?? 'The office has marked this alert as resolved.',
    },
  };
  return wordings[kind];
}

/** Gives the notifications that were already sent the current title and body of `announcement`. */
export async function correctNotifications(
  { firestore }: ServerContext,
  announcement: Announcement,
): Promise<void> {
  const notifications = await readRows<Notification>(
    firestore
      .collection('notifications')
      .where('targetType', '==', 'announcement')
      .where('targetId', '==', announcement.id),
  );
  await rewriteNotifications(firestore, notifications, notification => {
    const { id, userId } = notification;
    const kind = EVENT_KINDS.find(eventKind => id.startsWith(`${userId}_${eventKind}-`));
    return kind ? getWording(kind, announcement) : notification;
  });
}
