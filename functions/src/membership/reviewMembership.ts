import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { object } from 'yup';
import { AppError } from '../../../src/domain/errors';
import {
  reasonInputSchema,
  type Membership,
  type MembershipReview,
} from '../../../src/domain/membership';
import { field, idSchema } from '../../../src/domain/schema';
import { appendAuditEntry } from '../core/auditLog';
import { requireManager, requireRow } from '../core/authorization';
import type { CallRequest, ServerContext } from '../core/context';
import { parseInput } from '../core/input';

const reviewSchema = object({ userId: idSchema, decision: field.oneOf(['approved', 'rejected']) });

function parseReview(data: unknown): MembershipReview {
  const { userId, decision } = parseInput(reviewSchema, data);
  return decision === 'approved'
    ? { userId, decision }
    : { userId, decision: 'rejected', ...parseInput(reasonInputSchema, data) };
}

/** Writes the decision on a pending membership, and its audit entry. */
export function writeReview(
  context: ServerContext,
  transaction: Transaction,
  manager: Membership,
  review: MembershipReview,
): void {
  const isApproval = review.decision === 'approved';
  const now = FieldValue.serverTimestamp();
  transaction.update(context.firestore.doc(`memberships/${review.userId}`), {
    status: review.decision,
    rejectReason: isApproval ? null : review.reason,
    approvedAt: isApproval ? now : null,
    updatedAt: now,
  });
  appendAuditEntry(context, transaction, {
    complexId: manager.complexId,
    action: isApproval ? 'memberApproved' : 'memberRejected',
    actorId: manager.userId,
    subjectUserId: review.userId,
  });
}

export async function handleReviewMembership(
  context: ServerContext,
  { userId: managerId, data }: CallRequest,
): Promise<void> {
  const manager = await requireManager(context, managerId);
  const review = parseReview(data);
  const path = `memberships/${review.userId}`;

  await context.firestore.runTransaction(async transaction => {
    const { status } = await requireRow<Membership>(context, manager.complexId, path, transaction);
    if (status === review.decision) {
      return;
    }
    if (status !== 'pending') {
      throw new AppError(
        'failed-precondition',
        `Membership is not pending: userId=${review.userId}, status=${status}`,
        'Another manager has already reviewed this request.',
      );
    }
    writeReview(context, transaction, manager, review);
  });
}
