import { isDeepStrictEqual } from 'node:util';
import { FieldValue } from 'firebase-admin/firestore';
import type { MaintenanceRequest } from '../../../src/domain/maintenance';
import type { Complex } from '../../../src/domain/property';
import { ALL_AREAS } from '../../../src/domain/requestInsights';
import {
  countBacklog,
  listAffectedMonths,
  listMilestones,
  summarizeTally,
  type Milestone,
} from '../../../src/domain/requestTally';
import { requireRow } from '../core/authorization';
import type { ServerContext } from '../core/context';

type RequestKey = Pick<MaintenanceRequest, 'id' | 'complexId' | 'areaId'>;

export interface TallyKey {
  complexId: string;
  month: string;
  scope: string;
}

export function getTallyPath({ complexId, month, scope }: TallyKey): string {
  return `requestTallies/${complexId}_${month}_${scope}`;
}

export function getSummaryPath({ complexId, month }: Omit<TallyKey, 'scope'>): string {
  return `requestSummaries/${complexId}_${month}`;
}

function listTallyKeys({ complexId, areaId }: RequestKey, month: string): TallyKey[] {
  return [ALL_AREAS, areaId].map(scope => ({ complexId, month, scope }));
}

function subtractMilestones(milestones: Milestone[], others: Milestone[]): Milestone[] {
  return milestones.filter(milestone => !others.some(other => isDeepStrictEqual(milestone, other)));
}

/**
 * Applies the difference between the request as it is now and the milestones that
 * `countedRequests` holds for it, so a late or repeated event finds none. The shared documents are
 * incremented without being read, so simultaneous requests do not conflict.
 */
function updateTallies(
  context: ServerContext,
  { id, complexId }: RequestKey,
  timezone: string,
): Promise<MaintenanceRequest> {
  const { firestore } = context;
  const countedReference = firestore.doc(`countedRequests/${id}`);

  return firestore.runTransaction(async transaction => {
    const [request, countedSnapshot] = await Promise.all([
      requireRow<MaintenanceRequest>(context, complexId, `maintenanceRequests/${id}`, transaction),
      transaction.get(countedReference),
    ]);
    const counted: Milestone[] = countedSnapshot.get('milestones') ?? [];
    const milestones = listMilestones(request, timezone);
    if (isDeepStrictEqual(counted, milestones)) {
      return request;
    }

    function incrementTallies({ kind, month, elapsedMinutes }: Milestone, change: number): void {
      const tally = { [kind]: { [elapsedMinutes]: FieldValue.increment(change) } };
      for (const key of listTallyKeys(request, month)) {
        transaction.set(firestore.doc(getTallyPath(key)), { ...key, tally }, { merge: true });
      }
    }
    subtractMilestones(counted, milestones).forEach(milestone => incrementTallies(milestone, -1));
    subtractMilestones(milestones, counted).forEach(milestone => incrementTallies(milestone, 1));

    const growth = FieldValue.increment(countBacklog(milestones) - countBacklog(counted));
    const backlog = { complexId, countsByScope: { [ALL_AREAS]: growth, [request.areaId]: growth } };
    transaction.set(firestore.doc(`requestBacklogs/${complexId}`), backlog, { merge: true });
    transaction.set(countedReference, { complexId, milestones });
    return request;
  });
}

/** The transaction keeps the figures of an older tally from replacing those of a newer one. */
function updateSummary({ firestore }: ServerContext, key: TallyKey): Promise<void> {
  const { complexId, month, scope } = key;
  return firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(firestore.doc(getTallyPath(key)));
    const figuresByScope = { [scope]: summarizeTally(snapshot.get('tally') ?? {}) };
    const summary = { complexId, month, figuresByScope };
    transaction.set(firestore.doc(getSummaryPath(key)), summary, { merge: true });
  });
}

export async function syncInsights(context: ServerContext, requestKey: RequestKey): Promise<void> {
  const { complexId } = requestKey;
  const { timezone } = await requireRow<Complex>(context, complexId, `complexes/${complexId}`);
  const request = await updateTallies(context, requestKey, timezone);
  // Also when no tally has changed: an earlier delivery may have failed at this step.
  const keys = listAffectedMonths(request, timezone).flatMap(month =>
    listTallyKeys(request, month),
  );
  await Promise.all(keys.map(key => updateSummary(context, key)));
}
