import { FieldValue } from 'firebase-admin/firestore';
import { object } from 'yup';
import { AppError } from '../../../src/domain/errors';
import { reasonInputSchema, type Membership } from '../../../src/domain/membership';
import { field, idSchema } from '../../../src/domain/schema';
import { appendAuditEntry } from '../core/auditLog';
import { requireManager, requireRow } from '../core/authorization';
import type { CallRequest, ServerContext } from '../core/context';
import { parseInput } from '../core/input';

const reviewSchema = object({ userId: idSchema, decision: field.oneOf(['approved', 'rejected']) });

export async function handleReviewMembership(
  context: ServerContext,
  { userId: managerId, data }: CallRequest,
): Promise<void> {
  const { complexId } = await requireManager(context, managerId);
  const { userId, decision } = parseInput(reviewSchema, data);
  const isApproval = decision === 'approved';
  const rejectReason = isApproval ? null : parseInput(reasonInputSchema, data).reason;
  const path = `memberships/${userId}`;

  await context.firestore.runTransaction(async transaction => {
    const { status } = await requireRow<Membership>(context, complexId, path, transaction);
    if (status === decision) {
      return;
    }
    if (status !== 'pending') {
      throw new AppError(
        'failed-precondition',
        `Membership is not pending: userId=${userId}, status=${status}`,
        'Another manager has already reviewed this request.',
      );
    }
    const now = FieldValue.serverTimestamp();
    transaction.update(context.firestore.doc(path), {
      status: decision,
      rejectReason,
      approvedAt: isApproval ? now : null,
      updatedAt: now,
    });
    appendAuditEntry(context, transaction, {
      complexId,
      action: isApproval ? 'memberApproved' : 'memberRejected',
      actorId: managerId,
      subjectUserId: userId,
    });
  });
}
