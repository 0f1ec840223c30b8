import { object } from 'yup';
import type { Announcement } from '../../../src/domain/announcement';
import { idSchema } from '../../../src/domain/schema';
import { requireManager, requireRow } from '../core/authorization';
import type { CallRequest, ServerContext } from '../core/context';
import { parseInput } from '../core/input';

export const announcementIdSchema = object({ announcementId: idSchema });

/** For a manager's request, applies the fields that `getChanges` returns, if any. */
export async function modifyAnnouncement(
  context: ServerContext,
  { userId, data }: CallRequest,
  getChanges: (announcement: Announcement) => object,
): Promise<void> {
  const { complexId } = await requireManager(context, userId);
  const path = `announcements/${parseInput(announcementIdSchema, data).announcementId}`;
  await context.firestore.runTransaction(async transaction => {
    const announcement = await requireRow<Announcement>(context, complexId, path, transaction);
    const changes = getChanges(announcement);
    if (Object.keys(changes).length > 0) {
      transaction.update(context.firestore.doc(path), changes);
    }
  });
}
