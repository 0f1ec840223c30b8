import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { AuditEntry } from '../../../src/domain/audit';
import type { ServerContext } from './context';

type NewAuditEntry = Pick<AuditEntry, 'complexId' | 'action' | 'actorId' | 'subjectUserId'> &
  Partial<Pick<AuditEntry, 'targetType' | 'targetId'>>;

export function appendAuditEntry(
  { firestore }: ServerContext,
  transaction: Transaction,
  entry: NewAuditEntry,
): void {
  transaction.create(firestore.collection('auditLog').doc(), {
    targetType: null,
    targetId: null,
    ...entry,
    createdAt: FieldValue.serverTimestamp(),
  });
}
