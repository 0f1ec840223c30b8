import type { Post, Reply } from '../../../src/domain/post';
import type { DocumentChange, ServerContext } from '../core/context';
import { readRow } from '../core/documents';
import { notifyAudience } from '../notifications/notifyAudience';
import { buildContentEvent, getAddedMentionIds, notifyMentions } from './notifyMentions';
import { resolveStoredMentions } from './resolveMentions';
import { buildReplyEventId, findSentNotifications, syncExcerpts } from './sentNotifications';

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

/** `previousReply` is null unless the reply was edited. */
async function notifyOfReply(
  context: ServerContext,
  replyId: string,
  previousReply: Reply | null,
): Promise<void> {
  const reply = await resolveStoredMentions<Reply>(context, `replies/${replyId}`);
  const post = reply && (await readRow<Post>(context.firestore.doc(`posts/${reply.postId}`)));
  if (!reply || !post || reply.hidden || post.hidden) {
    return;
  }
  const eventId = buildReplyEventId(replyId);
  await notifyMentions(context, reply, eventId, getAddedMentionIds(reply, previousReply));
  if (!previousReply) {
    await notifyAudience(
      context,
      { userIds: [post.authorId] },
      { ...buildContentEvent(reply, eventId), type: 'reply', title: 'replied to your post' },
    );
  }
}

async function deleteReplyNotifications(context: ServerContext, reply: Reply): Promise<void> {
  const notifications = await findSentNotifications(context, reply);
  await Promise.all(
    notifications.map(({ id }) => context.firestore.doc(`notifications/${id}`).delete()),
  );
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
    await notifyOfReply(context, id, before);
  }
  // Reads the reply instead of the event: it can also change while residents are being notified.
  const currentReply = await readRow<Reply>(context.firestore.doc(`replies/${id}`));
  if (!currentReply || currentReply.isRemoved) {
    await deleteReplyNotifications(context, reply);
  } else {
    await syncExcerpts(context, currentReply);
  }
}
