import type { Announcement } from '../../../src/domain/announcement';
import type { ServerContext } from '../core/context';
import { notifyAudience } from '../notifications/notifyAudience';

export function fanOutAnnouncement(
  context: ServerContext,
  announcement: Announcement,
): Promise<void> {
  return notifyAudience(
    context,
    { towerIds: announcement.towerIds },
    {
      id: `announcement-${announcement.id}`,
      type: announcement.urgency === 'urgent' ? 'urgent' : 'announcement',
      complexId: announcement.complexId,
      actorId: announcement.authorId,
      targetType: 'announcement',
      targetId: announcement.id,
      title: announcement.title,
      text: announcement.body,
    },
  );
}
