import { redactMentions } from '../../../src/domain/mention';
import type { Post, Reply } from '../../../src/domain/post';
import type { ServerContext } from '../core/context';
import { notifyAudience } from '../notifications/notifyAudience';
import { getPostId } from './sentNotifications';

/** The fields that all notifications about a post or a reply share. Each opens the post. */
export function buildContentEvent(content: Post | Reply, eventId: string) {
  return {
    id: eventId,
    complexId: content.complexId,
    actorId: content.authorId,
    targetType: 'post',
    targetId: getPostId(content),
    text: redactMentions(content),
  } as const;
}

/** Returns the users whom `content` mentions and `previous` did not. */
export function getAddedMentionIds(content: Post | Reply, previous: Post | Reply | null): string[] {
  return content.mentionUserIds.filter(userId => !previous?.mentionUserIds.includes(userId));
}

export async function notifyMentions(
  context: ServerContext,
  content: Post | Reply,
  eventId: string,
  userIds: string[],
): Promise<void> {
  await Promise.all(
    userIds.map(userId =>
      notifyAudience(
        context,
        { userIds: [userId] },
        {
          ...buildContentEvent(content, eventId),
          type: 'mention',
          title: 'mentioned you',
          text: redactMentions(content, userId),
        },
      ),
    ),
  );
}
