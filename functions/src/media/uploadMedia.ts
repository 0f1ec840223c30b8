import { createHash } from 'node:crypto';
import { object, string } from 'yup';
import { AppError } from '../../../src/domain/errors';
import { buildMediaId, buildMediaUrl, IMAGE_LIMITS, MEDIA_KINDS } from '../../../src/domain/media';
import { field, idSchema } from '../../../src/domain/schema';
import { DAY_MS } from '../../../src/domain/time';
import { requireManager, requireMember } from '../core/authorization';
import type { CallRequest, ServerContext } from '../core/context';
import { consumeDailyLimit } from '../core/dailyLimit';
import { parseInput } from '../core/input';
import { encodeImage } from './encodeImage';

const UNATTACHED_LIFETIME_MS = 7 * DAY_MS;

const uploadSchema = object({
  kind: field.oneOf(MEDIA_KINDS),
  parentId: idSchema,
  base64: string().required(),
});

export async function handleUploadMedia(
  context: ServerContext,
  { userId, data }: CallRequest,
): Promise<{ url: string }> {
  const { kind, parentId, base64 } = parseInput(uploadSchema, data);
  const requireUploader = kind === 'announcements' ? requireManager : requireMember;
  const member = await requireUploader(context, userId);
  const input = Buffer.from(base64, 'base64');
  if (input.length > IMAGE_LIMITS.maxUploadBytes) {
    throw new AppError(
      'invalid-argument',
      `Image is too large: byteCount=${input.length}, maxBytes=${IMAGE_LIMITS.maxUploadBytes}`,
      'One of the photos is larger than 2 MB. Remove it and pick another.',
    );
  }
  const encodings = await encodeImage(input);
  const owner = { uploaderId: userId, kind, parentId };
  const contentHash = createHash('sha256').update(input).digest('hex').slice(0, 20);
  const reference = context.firestore.doc(`media/${buildMediaId(owner, contentHash)}`);

  await context.firestore.runTransaction(async transaction => {
    const [existing] = await transaction.getAll(reference, { fieldMask: ['expiresAt'] });
    const expiresAt = new Date(Date.now() + UNATTACHED_LIFETIME_MS);
    if (!existing?.exists) {
      await consumeDailyLimit(context, transaction, member, 'uploads');
      const { complexId } = member;
      transaction.create(reference, { ...owner, ...encodings, complexId, expiresAt });
    } else if (existing.get('expiresAt')) {
      transaction.update(reference, { expiresAt });
    }
  });
  return { url: buildMediaUrl(reference.id) };
}
