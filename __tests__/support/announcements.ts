import { writeDocument } from './documents';

export function seedRead(announcement, { complexId, userId, towerId }, readAt = new Date()) {
  return writeDocument(`announcementReads/${announcement.id}_${userId}`, {
    complexId,
    announcementId: announcement.id,
    userId,
    towerId,
    readAt,
  });
}
