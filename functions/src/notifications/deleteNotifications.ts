import type { NotificationTargetType } from '../../../src/domain/notification';
import { deleteMatchingDocuments } from '../core/bulkWrites';
import type { ServerContext } from '../core/context';

/** Deletes the notifications and the queued pushes that open the given target. */
export async function deleteNotifications(
  { firestore }: ServerContext,
  targetType: NotificationTargetType,
  targetId: string,
): Promise<void> {
  await Promise.all([
    deleteMatchingDocuments(
      firestore
        .collection('notifications')
        .where('targetType', '==', targetType)
        .where('targetId', '==', targetId),
    ),
    deleteMatchingDocuments(
      firestore
        .collection('pushes')
        .where('push.targetType', '==', targetType)
        .where('push.targetId', '==', targetId),
    ),
  ]);
}
