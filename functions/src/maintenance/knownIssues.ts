import { FieldValue, type Query } from 'firebase-admin/firestore';
import { object } from 'yup';
import { AppError } from '../../../src/domain/errors';
import {
  knownIssueInputSchema,
  type IssueFollow,
  type KnownIssue,
} from '../../../src/domain/knownIssue';
import type { MaintenanceRequest } from '../../../src/domain/maintenance';
import { isOpenStatus } from '../../../src/domain/requestStatus';
import { idSchema } from '../../../src/domain/schema';
import { requireManager, requireRow } from '../core/authorization';
import { deleteMatchingDocuments } from '../core/bulkWrites';
import type { CallRequest, DocumentChange, ServerContext } from '../core/context';
import { readRow } from '../core/documents';
import { parseInput } from '../core/input';
import { deleteNotifications } from '../notifications/deleteNotifications';

const targetSchema = object({ requestId: idSchema });

export function queryFollows({ firestore }: ServerContext, knownIssueId: string): Query {
  return firestore.collection('issueFollows').where('knownIssueId', '==', knownIssueId);
}

/** Shares an open request, or renames one that is already shared. */
export async function handleShareRequest(
  context: ServerContext,
  { userId, data }: CallRequest,
): Promise<void> {
  const { complexId } = await requireManager(context, userId);
  const { requestId } = parseInput(targetSchema, data);
  const { title } = parseInput(knownIssueInputSchema, data);
  const path = `maintenanceRequests/${requestId}`;
  const reference = context.firestore.doc(`knownIssues/${requestId}`);

  await context.firestore.runTransaction(async transaction => {
    const request = await requireRow<MaintenanceRequest>(context, complexId, path, transaction);
    if (await readRow<KnownIssue>(reference, transaction)) {
      transaction.update(reference, { title });
      return;
    }
    if (!isOpenStatus(request.status)) {
      throw new AppError(
        'failed-precondition',
        `Request is not open: requestId=${requestId}, status=${request.status}`,
        'Only an open request can be shared.',
      );
    }
    transaction.create(reference, {
      complexId,
      title,
      areaId: request.areaId,
      status: request.status,
      followerCount: 0,
      createdAt: FieldValue.serverTimestamp(),
      updatedAt: FieldValue.serverTimestamp(),
    });
  });
}

export async function handleUnshareRequest(
  context: ServerContext,
  { userId, data }: CallRequest,
): Promise<void> {
  const { complexId } = await requireManager(context, userId);
  const { requestId } = parseInput(targetSchema, data);
  await requireRow(context, complexId, `maintenanceRequests/${requestId}`);
  // The issue goes first: the rules then admit no new follow.
  await context.firestore.doc(`knownIssues/${requestId}`).delete();
  await Promise.all([
    deleteMatchingDocuments(queryFollows(context, requestId)),
    deleteNotifications(context, 'knownIssue', requestId),
  ]);
}

export async function recountFollowers(
  context: ServerContext,
  { before, after }: DocumentChange<IssueFollow>,
): Promise<void> {
  const knownIssueId = (after ?? before)?.knownIssueId;
  if (!knownIssueId) {
    return;
  }
  const reference = context.firestore.doc(`knownIssues/${knownIssueId}`);
  // Read outside the transaction, so that simultaneous recounts do not deadlock on the issue.
  if (!(await reference.get()).exists) {
    return;
  }
  await context.firestore.runTransaction(async transaction => {
    const follows = await transaction.get(queryFollows(context, knownIssueId).count());
    transaction.update(reference, { followerCount: follows.data().count });
  });
}
