import type { Block } from '../../../src/domain/block';
import { isNeighborAction, NOTIFICATION_TYPES } from '../../../src/domain/notification';
import { deleteMatchingDocuments } from '../core/bulkWrites';
import type { ServerContext } from '../core/context';

/** The notifications from before a block quote the blocked neighbor too. */
export async function deleteBlockedNotifications(
  { firestore }: ServerContext,
  { id, blockerId, blockedId }: Block,
): Promise<void> {
  // A late event must not delete what has arrived since an unblock.
  if ((await firestore.doc(`blocks/${id}`).get()).exists) {
    await deleteMatchingDocuments(
      firestore
        .collection('notifications')
        .where('userId', '==', blockerId)
        .where('actorId', '==', blockedId)
        .where('type', 'in', NOTIFICATION_TYPES.filter(isNeighborAction)),
    );
  }
}
