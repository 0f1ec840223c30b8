import { FieldValue } from 'firebase-admin/firestore';
import { object } from 'yup';
import { AppError } from '../../../src/domain/errors';
import type { MaintenanceRequest } from '../../../src/domain/maintenance';
import type { Membership } from '../../../src/domain/membership';
import { idSchema } from '../../../src/domain/schema';
import { requireManager, requireRow } from '../core/authorization';
import type { CallRequest, ServerContext } from '../core/context';
import { readRow } from '../core/documents';
import { parseInput } from '../core/input';

const assignmentSchema = object({ requestId: idSchema, assigneeId: idSchema.nullable() });

async function requireAssignee(
  { firestore }: ServerContext,
  complexId: string,
  assigneeId: string,
): Promise<void> {
  const member = await readRow<Membership>(firestore.doc(`memberships/${assigneeId}`));
  if (
    member?.complexId !== complexId ||
    member.status !== 'approved' ||
    member.role !== 'manager'
  ) {
    throw new AppError(
      'failed-precondition',
      `Assignee is not a manager: assigneeId=${assigneeId}, complexId=${complexId}`,
      'That person is no longer a manager here.',
    );
  }
}

/** A null `assigneeId` removes the assignment. */
export async function handleAssignRequest(
  context: ServerContext,
  { userId, data }: CallRequest,
): Promise<void> {
  const { complexId } = await requireManager(context, userId);
  const { requestId, assigneeId } = parseInput(assignmentSchema, data);
  const path = `maintenanceRequests/${requestId}`;
  if (assigneeId) {
    await requireAssignee(context, complexId, assigneeId);
  }

  await context.firestore.runTransaction(async transaction => {
    const request = await requireRow<MaintenanceRequest>(context, complexId, path, transaction);
    if (request.assigneeId !== assigneeId) {
      transaction.update(context.firestore.doc(path), {
        assigneeId,
        assignerId: userId,
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
  });
}
