import { FieldValue } from 'firebase-admin/firestore';
import { object } from 'yup';
import type { AuditAction } from '../../../src/domain/audit';
import { AppError } from '../../../src/domain/errors';
import {
  reasonInputSchema,
  residenceInputSchema,
  ROLES,
  type Membership,
} from '../../../src/domain/membership';
import type { Tower } from '../../../src/domain/property';
import { field, idSchema } from '../../../src/domain/schema';
import { appendAuditEntry } from '../core/auditLog';
import { requireManager, requireRow } from '../core/authorization';
import type { CallRequest, ServerContext } from '../core/context';
import { parseInput } from '../core/input';
import { requireAnotherManager } from './requireAnotherManager';

const requestSchema = object({
  userId: idSchema,
  kind: field.oneOf(['residence', 'role', 'removal']),
});
const residenceSchema = residenceInputSchema.shape({ towerId: idSchema });
const roleSchema = object({ role: field.oneOf(ROLES) });

interface Change {
  userId: string;
  action: AuditAction;
  fields: Partial<Membership>;
}

function parseChange(data: unknown): Change {
  const { userId, kind } = parseInput(requestSchema, data);
  if (kind === 'residence') {
    return { userId, action: 'memberMoved', fields: parseInput(residenceSchema, data) };
  }
  if (kind === 'role') {
    const { role } = parseInput(roleSchema, data);
    const action = role === 'manager' ? 'managerAdded' : 'managerRemoved';
    return { userId, action, fields: { role } };
  }
  const { reason } = parseInput(reasonInputSchema, data);
  return {
    userId,
    action: 'memberRemoved',
    fields: { status: 'removed', role: 'resident', rejectReason: reason, approvedAt: null },
  };
}

function isApplied(membership: Membership, fields: Partial<Membership>): boolean {
  const names = Object.keys(fields) as (keyof Membership)[];
  return names.every(name => membership[name] === fields[name]);
}

/** Moves, promotes, demotes or removes a member. Repeating a change does nothing. */
export async function handleUpdateMembership(
  context: ServerContext,
  { userId: managerId, data }: CallRequest,
): Promise<void> {
  await context.firestore.runTransaction(async transaction => {
    // Read in the transaction, so that a manager cannot act while being demoted.
    const { complexId } = await requireManager(context, managerId, transaction);
    const { userId, action, fields } = parseChange(data);
    const path = `memberships/${userId}`;
    const membership = await requireRow<Membership>(context, complexId, path, transaction);
    if (isApplied(membership, fields)) {
      return;
    }
    if (membership.status !== 'approved') {
      throw new AppError(
        'failed-precondition',
        `Membership is not approved: userId=${userId}, status=${membership.status}`,
        'This person is no longer a member.',
      );
    }
    if (fields.towerId) {
      await requireRow<Tower>(context, complexId, `towers/${fields.towerId}`, transaction);
    }
    if (fields.role === 'resident') {
      await requireAnotherManager(context, transaction, membership);
    }
    const updatedAt = FieldValue.serverTimestamp();
    transaction.update(context.firestore.doc(path), { ...fields, updatedAt });
    appendAuditEntry(context, transaction, {
      complexId,
      action,
      actorId: managerId,
      subjectUserId: userId,
    });
  });
}
