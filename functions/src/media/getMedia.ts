import type { Response } from 'express';
import type { Request } from 'firebase-functions/v2/https';
import { AppError, type ErrorCode } from '../../../src/domain/errors';
import type { ImageSize } from '../../../src/domain/interfaces/MediaStore';
import { buildMediaUrl, parseMediaId } from '../../../src/domain/media';
import type { Membership } from '../../../src/domain/membership';
import { requireMember } from '../core/authorization';
import type { ServerContext } from '../core/context';
import { readRow, toOptionalRow } from '../core/documents';
import { getImageUrls, METADATA_FIELDS, type MediaParent, type StoredMedia } from './storedMedia';

const HTTP_STATUSES: Partial<Record<ErrorCode, number>> = {
  unauthenticated: 401,
  'permission-denied': 403,
  'not-found': 404,
};

/** Mirrors the read rule of the image's parent. */
async function canViewMedia(
  { firestore }: ServerContext,
  viewer: Membership,
  media: StoredMedia,
): Promise<boolean> {
  if (media.complexId !== viewer.complexId) {
    return false;
  }
  if (media.uploaderId === viewer.userId) {
    return true;
  }
  // Managers read every parent, and the evidence that outlives a deleted one.
  if (viewer.role === 'manager' && media.expiresAt === null) {
    return true;
  }
  const parent = await readRow<MediaParent>(firestore.doc(`${media.kind}/${media.parentId}`));
  if (!parent || !getImageUrls(parent).includes(buildMediaUrl(media.id))) {
    return false;
  }
  const isInAudience = !parent.towerIds?.length || parent.towerIds.includes(viewer.towerId);
  const isPublic = media.kind !== 'maintenanceRequests' && !parent.hidden && isInAudience;
  return viewer.role === 'manager' || isPublic;
}

export async function loadImage(
  context: ServerContext,
  userId: string,
  mediaId: string,
  size: ImageSize,
): Promise<Buffer> {
  const reference = context.firestore.doc(`media/${mediaId}`);
  const [viewer, [snapshot]] = await Promise.all([
    requireMember(context, userId),
    context.firestore.getAll(reference, { fieldMask: [...METADATA_FIELDS, size] }),
  ]);
  const media = toOptionalRow<StoredMedia>(snapshot);
  if (!media || !(await canViewMedia(context, viewer, media))) {
    throw new AppError('not-found', `Media not found: mediaId=${mediaId}, userId=${userId}`);
  }
  return snapshot?.get(size);
}

async function authenticateRequest({ auth }: ServerContext, request: Request): Promise<string> {
  const idToken = request.get('Authorization')?.replace(/^Bearer /, '') ?? '';
  try {
    return (await auth.verifyIdToken(idToken)).uid;
  } catch {
    throw new AppError('unauthenticated', 'The Authorization header has no valid ID token');
  }
}

export async function serveMedia(
  context: ServerContext,
  request: Request,
  response: Response,
): Promise<void> {
  try {
    const userId = await authenticateRequest(context, request);
    const mediaId = parseMediaId(buildMediaUrl(String(request.query.id)));
    if (!mediaId) {
      throw new AppError('not-found', 'The id parameter is not a media id');
    }
    const size = request.query.size === 'thumbnail' ? 'thumbnail' : 'full';
    const jpeg = await loadImage(context, userId, mediaId, size);
    response.set('Cache-Control', 'private, max-age=31536000, immutable');
    response.vary('Authorization').type('jpeg').send(jpeg);
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
    response.sendStatus(HTTP_STATUSES[error.code] ?? 500);
  }
}
