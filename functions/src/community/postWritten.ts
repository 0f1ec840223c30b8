import { CATEGORY_LABELS } from '../../../src/domain/category';
import type { Post } from '../../../src/domain/post';
import { deleteMatchingDocuments } from '../core/bulkWrites';
import type { DocumentChange, ServerContext } from '../core/context';
import { readRow } from '../core/documents';
import { deleteNotifications } from '../notifications/deleteNotifications';
import { notifyAudience } from '../notifications/notifyAudience';
import { buildContentEvent, notifyMentions } from './notifyMentions';
import { resolveStoredMentions } from './resolveMentions';

function readPost({ firestore }: ServerContext, postId: string): Promise<Post | null> {
  return readRow<Post>(firestore.doc(`posts/${postId}`));
}

async function notifyOfNewPost(context: ServerContext, post: Post): Promise<void> {
  const currentPost = await readPost(context, post.id);
  if (!currentPost || currentPost.hidden) {
    return;
  }
  // Both steps use one event id, so a mentioned resident gets no second push for the category.
  const eventId = `post-${post.id}`;
  await notifyMentions(context, post, eventId, post.mentionUserIds);
  await notifyAudience(
    context,
    {},
    {
      ...buildContentEvent(post, eventId),
      type: 'post',
      category: post.category,
      title: `posted in ${CATEGORY_LABELS[post.category]}`,
      collapseKey: `category-${post.category}`,
    },
  );
}

async function notifyOfEdit(context: ServerContext, previousPost: Post): Promise<void> {
  const post = await resolveStoredMentions<Post>(context, `posts/${previousPost.id}`);
  if (!post || post.hidden) {
    return;
  }
  const addedIds = post.mentionUserIds.filter(id => !previousPost.mentionUserIds.includes(id));
  // An event id of its own, because these residents may already have had the category's push.
  await notifyMentions(context, post, `postEdit-${post.id}`, addedIds);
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
  // Reads the post instead of the event: it can also be deleted while residents are being notified.
  const currentPost = await readPost(context, id);
  if (!currentPost) {
    await deleteDependents(context, id);
  } else if (currentPost.isRemoved) {
    await deleteNotifications(context, 'post', id);
  }
}
