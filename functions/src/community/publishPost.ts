import { FieldValue } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/errors';
import { postInputSchema, type Post } from '../../../src/domain/post';
import { idSchema } from '../../../src/domain/schema';
import { requireMember } from '../core/authorization';
import type { CallRequest, ServerContext } from '../core/context';
import { consumeDailyLimit } from '../core/dailyLimit';
import { readRow } from '../core/documents';
import { parseInput } from '../core/input';
import { requireOwnImages } from '../media/requireOwnImages';
import { resolveMentions } from './resolveMentions';

const requestSchema = postInputSchema.shape({ postId: idSchema });

export async function handlePublishPost(
  context: ServerContext,
  { userId, data }: CallRequest,
): Promise<void> {
  const { complexId } = await requireMember(context, userId);
  const { postId, text, mentions, category, photoUris } = parseInput(requestSchema, data);
  requireOwnImages(photoUris, { uploaderId: userId, kind: 'posts', parentId: postId });
  const resolution = await resolveMentions(context, complexId, { text, mentions });

  const reference = context.firestore.doc(`posts/${postId}`);
  await context.firestore.runTransaction(async transaction => {
    const existingPost = await readRow<Post>(reference, transaction);
    if (existingPost?.authorId === userId) {
      // A retry of a call that committed.
      return;
    }
    if (existingPost) {
      throw new AppError('permission-denied', `Post has another author: postId=${postId}`);
    }
    await consumeDailyLimit(context, transaction, { userId, complexId }, 'publications');
    transaction.create(reference, {
      ...resolution,
      complexId,
      authorId: userId,
      text,
      category,
      imageUrls: photoUris,
      replyCount: 0,
      hidden: false,
      isRemoved: false,
      editedAt: null,
      createdAt: FieldValue.serverTimestamp(),
    });
  });
}
