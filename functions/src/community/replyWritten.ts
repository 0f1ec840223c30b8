import type { Post, Reply } from '../../../src/domain/post';
import type { DocumentChange, ServerContext } from '../core/context';
import { readRow } from '../core/documents';
import { notifyAudience } from '../notifications/notifyAudience';
import { buildContentEvent, notifyMentions } from './notifyMentions';
import { resolveStoredMentions } from './resolveMentions';

/** Covers the reply and its edits, so that nobody is notified twice about one reply. */
function getEventId(replyId: string): string {
  return `reply-${replyId}`;
}

async function recountReplies({ firestore }: ServerContext, postId: string): Promise<void> {
  const reference = firestore.doc(`posts/${postId}`);
  const visibleReplies = firestore
    .collection('replies')
    .where('postId', '==', postId)
    .where('hidden', '==', false);
  await firestore.runTransaction(async transaction => {
    const post = await readRow<Post>(reference, transaction);
    if (!post) {
      return;
    }
    const replyCount = (await transaction.get(visibleReplies.count())).data().count;
    if (replyCount !== post.replyCount) {
      transaction.update(reference, { replyCount });
    }
  });
}

async function notifyOfReply(context: ServerContext, replyId: string): Promise<void> {
  const reply = await resolveStoredMentions<Reply>(context, `replies/${replyId}`);
  const post = reply && (await readRow<Post>(context.firestore.doc(`posts/${reply.postId}`)));
  if (!reply || !post || reply.hidden || post.hidden) {
    return;
  }
  const eventId = getEventId(replyId);
  await notifyMentions(context, reply, eventId, reply.mentionUserIds);
  await notifyAudience(
    context,
    { userIds: [post.authorId] },
    { ...buildContentEvent(reply, eventId), type: 'reply', title: 'replied to your post' },
  );
}

async function deleteReplyNotifications({ firestore }: ServerContext, reply: Reply): Promise<void> {
  const threadNotifications = await firestore
    .collection('notifications')
    .where('targetId', '==', reply.postId)
    .where('actorId', '==', reply.authorId)
    .get();
  // A notification's id ends with the id of its event.
  const ofReply = threadNotifications.docs.filter(({ id }) => id.endsWith(getEventId(reply.id)));
  await Promise.all(ofReply.map(notification => notification.ref.delete()));
}

export async function handleReplyWritten(
  context: ServerContext,
  { id, before, after }: DocumentChange<Reply>,
): Promise<void> {
  const reply = after ?? before;
  if (!reply) {
    return;
  }
  if (before?.hidden !== after?.hidden) {
    await recountReplies(context, reply.postId);
  }
  const isCreatedOrEdited = after && (!before || after.editedAt !== before.editedAt);
  if (isCreatedOrEdited) {
    await notifyOfReply(context, id);
  }
  // Reads the reply instead of the event: it can also be deleted while residents are being notified.
  const currentReply = await readRow<Reply>(context.firestore.doc(`replies/${id}`));
  if (!currentReply || currentReply.isRemoved) {
    await deleteReplyNotifications(context, reply);
  }
}
