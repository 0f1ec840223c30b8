import { writeDocument } from './documents';

export function seedRead(announcement, { complexId, userId, towerId }) {
  return writeDocument(`announcementReads/${announcement.id}_${userId}`, {
    complexId,
    announcementId: announcement.id,
    userId,
    towerId,
    readAt: new Date(),
  });
}
