import { object, string } from 'yup';
import { AppError } from '../../../src/domain/errors';
import { parseMediaId } from '../../../src/domain/media';
import { requireMember } from '../core/authorization';
import type { CallRequest, ServerContext } from '../core/context';
import { readRow } from '../core/documents';
import { parseInput } from '../core/input';
import type { StoredMedia } from './storedMedia';

const requestSchema = object({ url: string().required() });

/** An attached image is removed only through its parent. */
export async function handleRemoveMedia(
  context: ServerContext,
  { userId, data }: CallRequest,
): Promise<void> {
  await requireMember(context, userId);
  const { url } = parseInput(requestSchema, data);
  const mediaId = parseMediaId(url);
  if (!mediaId) {
    throw new AppError('invalid-argument', `Not a media URL: url=${url}`);
  }
  const reference = context.firestore.doc(`media/${mediaId}`);
  await context.firestore.runTransaction(async transaction => {
    const media = await readRow<StoredMedia>(reference, transaction);
    if (media && (media.uploaderId !== userId || media.expiresAt === null)) {
      throw new AppError(
        'permission-denied',
        `Media is attached or has another uploader: mediaId=${mediaId}, userId=${userId}`,
      );
    }
    transaction.delete(reference);
  });
}
