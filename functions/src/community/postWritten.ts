import { CATEGORY_LABELS } from '../../../src/domain/category';
import { getPostCollapseKey, type Post } from '../../../src/domain/post';
import { deleteMatchingDocuments } from '../core/bulkWrites';
import type { DocumentChange, ServerContext } from '../core/context';
import { readRow } from '../core/documents';
import { deleteNotifications } from '../notifications/deleteNotifications';
import { notifyAudience } from '../notifications/notifyAudience';
import { buildContentEvent, getAddedMentionIds, notifyMentions } from './notifyMentions';
import { resolveStoredMentions } from './resolveMentions';
import { buildPostEditEventId, buildPostEventId, syncExcerpts } from './sentNotifications';

function readPost({ firestore }: ServerContext, postId: string): Promise<Post | null> {
  return readRow<Post>(firestore.doc(`posts/${postId}`));
}

async function notifyOfNewPost(context: ServerContext, post: Post): Promise<void> {
  const currentPost = await readPost(context, post.id);
  if (!currentPost || currentPost.hidden) {
    return;
  }
  const eventId = buildPostEventId(post.id);
  await notifyMentions(context, post, eventId, post.mentionUserIds);
  await notifyAudience(
    context,
    {},
    {
      ...buildContentEvent(post, eventId),
      type: 'post',
      category: post.category,
      title: `posted in ${CATEGORY_LABELS[post.category]}`,
      collapseKey: getPostCollapseKey(post.category),
    },
  );
}

async function notifyOfEdit(context: ServerContext, previousPost: Post): Promise<void> {
  const post = await resolveStoredMentions<Post>(context, `posts/${previousPost.id}`);
  if (!post || post.hidden) {
    return;
  }
  const addedIds = getAddedMentionIds(post, previousPost);
  await notifyMentions(context, post, buildPostEditEventId(post.id), addedIds);
}

/** The post's images are deleted by `syncPostMedia`. */
async function deleteDependents(context: ServerContext, postId: string): Promise<void> {
  const replies = context.firestore.collection('replies').where('postId', '==', postId);
  await deleteMatchingDocuments(replies);
  await deleteNotifications(context, 'post', postId);
}

export async function handlePostWritten(
  context: ServerContext,
  { id, before, after }: DocumentChange<Post>,
): Promise<void> {
  if (after && !before) {
    await notifyOfNewPost(context, after);
  } else if (after && before && after.editedAt !== before.editedAt) {
    await notifyOfEdit(context, before);
  }
  // Reads the post instead of the event: it can also change while residents are being notified.
  const currentPost = await readPost(context, id);
  if (!currentPost) {
    await deleteDependents(context, id);
  } else if (currentPost.isRemoved) {
    await deleteNotifications(context, 'post', id);
  } else {
    await syncExcerpts(context, currentPost);
  }
}
