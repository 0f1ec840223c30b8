import { redactMentions } from '../../../src/domain/mention';
import type { Notification } from '../../../src/domain/notification';
import type { Post, Reply } from '../../../src/domain/post';
import type { ServerContext } from '../core/context';
import { readRows } from '../core/documents';
import { rewriteNotifications } from '../notifications/rewriteNotifications';

const HIDDEN_EXCERPT = 'Hidden while the office reviews it.';

/** Covers mentions and the category's push, so that a mentioned resident gets only the mention. */
export function buildPostEventId(postId: string): string {
  return `post-${postId}`;
}

/** Differs from the post's, because a newly mentioned resident may have had the category's push. */
export function buildPostEditEventId(postId: string): string {
  return `postEdit-${postId}`;
}

/** Covers the reply and its edits, so that nobody is notified twice about one reply. */
export function buildReplyEventId(replyId: string): string {
  return `reply-${replyId}`;
}

export function getPostId(content: Post | Reply): string {
  return 'postId' in content ? content.postId : content.id;
}

/** Returns the notifications that quote `content`. */
export async function findSentNotifications(
  { firestore }: ServerContext,
  content: Post | Reply,
): Promise<Notification[]> {
  const notifications = await readRows<Notification>(
    firestore
      .collection('notifications')
      .where('targetId', '==', getPostId(content))
      .where('actorId', '==', content.authorId),
  );
  const eventIds =
    'postId' in content
      ? [buildReplyEventId(content.id)]
      : [buildPostEventId(content.id), buildPostEditEventId(content.id)];
  // A notification's id ends with the id of its event.
  return notifications.filter(({ id }) => eventIds.some(eventId => id.endsWith(eventId)));
}

/** Keeps text that was edited out, or that is under review, from staying readable in a notification. */
export async function syncExcerpts(context: ServerContext, content: Post | Reply): Promise<void> {
  const notifications = await findSentNotifications(context, content);
  await rewriteNotifications(context.firestore, notifications, ({ title, userId }) => ({
    title,
    text: content.hidden ? HIDDEN_EXCERPT : redactMentions(content, userId),
  }));
}
