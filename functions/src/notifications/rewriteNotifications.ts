import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';
import { getErrorCode } from '../../../src/domain/errors';
import type { Notification } from '../../../src/domain/notification';
import { buildExcerpt } from '../../../src/domain/text';

export type NotificationWording = Pick<Notification, 'title' | 'text'>;

function ignoreNotFound(error: unknown): void {
  if (getErrorCode(error) !== String(GrpcStatus.NOT_FOUND)) {
    throw error;
  }
}

/** Updates those `notifications` whose wording differs. It sends no push and keeps `read`. */
export async function rewriteNotifications(
  firestore: Firestore,
  notifications: Notification[],
  getWording: (notification: Notification) => NotificationWording,
): Promise<void> {
  const writer = firestore.bulkWriter();
  const updates = notifications.map(async notification => {
    const { title, text: fullText } = getWording(notification);
    const text = buildExcerpt(fullText);
    if (title !== notification.title || text !== notification.text) {
      const reference = firestore.doc(`notifications/${notification.id}`);
      await writer.update(reference, { title, text }).catch(ignoreNotFound);
    }
  });
  await Promise.all([...updates, writer.close()]);
}
