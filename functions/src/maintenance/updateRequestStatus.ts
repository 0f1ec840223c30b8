import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { array, object } from 'yup';
import { AppError } from '../../../src/domain/errors';
import {
  defineStatusCommentInput,
  REQUEST_LIMITS,
  type MaintenanceRequest,
  type StatusChange,
  type StatusChangeResult,
} from '../../../src/domain/maintenance';
import type { Membership } from '../../../src/domain/membership';
import {
  canChangeStatus,
  isReopening,
  REQUEST_STATUSES,
  STATUS_LABELS,
  type RequestStatus,
} from '../../../src/domain/requestStatus';
import { field, idSchema } from '../../../src/domain/schema';
import { requireMember, requireRow } from '../core/authorization';
import type { CallRequest, ServerContext } from '../core/context';
import { parseInput } from '../core/input';

const changeSchema = object({
  changeId: idSchema,
  requestIds: array(idSchema).required().min(1).max(REQUEST_LIMITS.maxBatchSize),
  fromStatus: field.oneOf(REQUEST_STATUSES),
  toStatus: field.oneOf(REQUEST_STATUSES),
});

const COMMIT_TIME = FieldValue.serverTimestamp();

const TIME_FIELDS: Partial<Record<RequestStatus, keyof MaintenanceRequest>> = {
  acknowledged: 'acknowledgedAt',
  resolved: 'resolvedAt',
  cancelled: 'cancelledAt',
};

interface Target {
  request: MaintenanceRequest;
  /** An earlier attempt with the same `changeId` has committed. */
  isApplied: boolean;
  isShared: boolean;
}

function parseStatusChange(data: unknown): StatusChange {
  const change = parseInput(changeSchema, data);
  const { text } = parseInput(defineStatusCommentInput(change), data);
  return { ...change, requestIds: [...new Set(change.requestIds)], text };
}

function getEventPath(requestId: string, { changeId }: StatusChange): string {
  return `requestEvents/${requestId}_${changeId}`;
}

async function readTarget(
  context: ServerContext,
  transaction: Transaction,
  { complexId }: Membership,
  change: StatusChange,
  requestId: string,
): Promise<Target> {
  const path = `maintenanceRequests/${requestId}`;
  const [request, event, knownIssue] = await Promise.all([
    requireRow<MaintenanceRequest>(context, complexId, path, transaction),
    transaction.get(context.firestore.doc(getEventPath(requestId, change))),
    transaction.get(context.firestore.doc(`knownIssues/${requestId}`)),
  ]);
  return { request, isApplied: event.exists, isShared: knownIssue.exists };
}

function requireTransition(actor: Membership, request: MaintenanceRequest, change: StatusChange) {
  const isManager = actor.role === 'manager';
  const isReporter = actor.userId === request.residentId;
  if (!canChangeStatus({ isManager, isReporter }, change)) {
    throw new AppError(
      'permission-denied',
      `Invalid status transition: fromStatus=${change.fromStatus}, toStatus=${change.toStatus}, ` +
        `isManager=${isManager}, isReporter=${isReporter}`,
    );
  }
}

function createConflictError(conflicts: Target[], { fromStatus }: StatusChange): AppError {
  const statuses = conflicts.map(({ request }) => request.status);
  const [status] = statuses;
  return new AppError(
    'failed-precondition',
    `Status has changed: fromStatus=${fromStatus}, statuses=${statuses.join()}`,
    status && statuses.length === 1
      ? `Someone else just changed this request. It is now ${STATUS_LABELS[status].toLowerCase()}.`
      : 'Someone else just changed these requests.',
  );
}

function buildTimeUpdates({ resolvedAt }: MaintenanceRequest, change: StatusChange): object {
  if (isReopening(change) && resolvedAt) {
    // An array element cannot hold a server timestamp.
    const reopenings = FieldValue.arrayUnion({ resolvedAt, reopenedAt: Date.now() });
    return { resolvedAt: null, reopenings };
  }
  const fieldName = TIME_FIELDS[change.toStatus];
  return fieldName ? { [fieldName]: COMMIT_TIME } : {};
}

function writeStatus(
  { firestore }: ServerContext,
  transaction: Transaction,
  actor: Membership,
  change: StatusChange,
  { request, isShared }: Target,
): void {
  const { fromStatus, toStatus, text } = change;
  const statusFields = { status: toStatus, updatedAt: COMMIT_TIME };
  transaction.update(firestore.doc(`maintenanceRequests/${request.id}`), {
    ...statusFields,
    ...buildTimeUpdates(request, change),
    isStillBroken: false,
  });
  transaction.create(firestore.doc(getEventPath(request.id, change)), {
    complexId: request.complexId,
    requestId: request.id,
    actorId: actor.userId,
    kind: 'status',
    fromStatus,
    toStatus,
    text: text || null,
    isStillBroken: false,
    createdAt: COMMIT_TIME,
  });
  if (isShared) {
    transaction.update(firestore.doc(`knownIssues/${request.id}`), statusFields);
  }
}

/** Moves the requests that are still in `fromStatus`, and fails only if none is. */
export async function handleUpdateRequestStatus(
  context: ServerContext,
  { userId, data }: CallRequest,
): Promise<StatusChangeResult> {
  const actor = await requireMember(context, userId);
  const change = parseStatusChange(data);

  return context.firestore.runTransaction(async transaction => {
    const targets = await Promise.all(
      change.requestIds.map(id => readTarget(context, transaction, actor, change, id)),
    );
    targets.forEach(({ request }) => requireTransition(actor, request, change));

    const pending = targets.filter(target => !target.isApplied);
    const conflicts = pending.filter(({ request }) => request.status !== change.fromStatus);
    if (conflicts.length === targets.length) {
      throw createConflictError(conflicts, change);
    }
    pending
      .filter(target => !conflicts.includes(target))
      .forEach(target => writeStatus(context, transaction, actor, change, target));
    return { conflictIds: conflicts.map(({ request }) => request.id) };
  });
}
