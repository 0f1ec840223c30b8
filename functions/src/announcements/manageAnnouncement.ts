import { FieldValue } from 'firebase-admin/firestore';
import { boolean, object, type InferType } from 'yup';
import {
  ANNOUNCEMENT_LIMITS,
  correctionInputSchema,
  type Announcement,
} from '../../../src/domain/announcement';
import { defineImageList } from '../../../src/domain/schema';
import { requireManager, requireRow } from '../core/authorization';
import type { CallRequest, ServerContext } from '../core/context';
import { parseInput } from '../core/input';
import { requireOwnImages } from '../media/requireOwnImages';
import { announcementIdSchema, modifyAnnouncement } from './modifyAnnouncement';

const correctionSchema = correctionInputSchema
  .omit(['photoUris'])
  .shape({ imageUrls: defineImageList(ANNOUNCEMENT_LIMITS.maxImageCount) });

const updateSchema = object({
  pinned: boolean().nullable().default(null),
  correction: correctionSchema.nullable().default(null),
});

function getCorrectedFields(
  announcement: Announcement,
  correction: InferType<typeof correctionSchema>,
  uploaderId: string,
): object {
  const { title, body, imageUrls } = correction;
  // The existing images may be another manager's uploads.
  const addedUrls = imageUrls.filter(url => !announcement.imageUrls.includes(url));
  requireOwnImages(addedUrls, { uploaderId, kind: 'announcements', parentId: announcement.id });
  const isUnchanged =
    title === announcement.title &&
    body === announcement.body &&
    imageUrls.join() === announcement.imageUrls.join();
  return isUnchanged ? {} : { ...correction, editedAt: FieldValue.serverTimestamp() };
}

export function handleUpdateAnnouncement(
  context: ServerContext,
  request: CallRequest,
): Promise<void> {
  return modifyAnnouncement(context, request, announcement => {
    const { pinned, correction } = parseInput(updateSchema, request.data);
    return {
      ...(pinned !== null && { pinned }),
      ...(correction && getCorrectedFields(announcement, correction, request.userId)),
    };
  });
}

/** Succeeds for a missing announcement, so that it can be retried. */
export async function handleDeleteAnnouncement(
  context: ServerContext,
  { userId, data }: CallRequest,
): Promise<void> {
  const { complexId } = await requireManager(context, userId);
  const { announcementId } = parseInput(announcementIdSchema, data);
  const reference = context.firestore.doc(`announcements/${announcementId}`);
  if ((await reference.get()).exists) {
    await requireRow(context, complexId, reference.path);
    await reference.delete();
  }
}
