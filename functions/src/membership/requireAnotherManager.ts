import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/errors';
import type { Membership } from '../../../src/domain/membership';
import type { ServerContext } from '../core/context';

/**
 * Throws if `membership` is the complex's only approved manager. It reads, so call it before the
 * transaction's writes. The read locks the other manager, so two cannot step down at once.
 */
export async function requireAnotherManager(
  { firestore }: ServerContext,
  transaction: Transaction,
  { complexId, userId, role, status }: Membership,
): Promise<void> {
  if (role !== 'manager' || status !== 'approved') {
    return;
  }
  const managers = await transaction.get(
    firestore
      .collection('memberships')
      .where('complexId', '==', complexId)
      .where('status', '==', 'approved')
      .where('role', '==', 'manager')
      .limit(2),
  );
  if (managers.docs.every(manager => manager.id === userId)) {
    throw new AppError(
      'failed-precondition',
      `Complex has no other manager: complexId=${complexId}, userId=${userId}`,
      "You're the only manager. Make someone else a manager first.",
    );
  }
}
