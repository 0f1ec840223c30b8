import type { Firestore } from 'firebase-admin/firestore';
import type { PushSender } from '../../../src/domain/interfaces/PushGateway';
import { HOUR_MS } from '../../../src/domain/time';
import { createMissingDocuments } from '../core/bulkWrites';

const PUSH_LIFETIME_MS = HOUR_MS;

/** Queues one document per recipient, which the recipient's devices listen for. */
export function createFirestorePushSender(firestore: Firestore): PushSender {
  return {
    send: deliveries => {
      const expiresAt = new Date(Date.now() + PUSH_LIFETIME_MS);
      return createMissingDocuments(
        firestore,
        deliveries.map(delivery => ({
          reference: firestore.doc(`pushes/${delivery.push.id}`),
          data: { ...delivery, expiresAt },
        })),
      );
    },
  };
}
