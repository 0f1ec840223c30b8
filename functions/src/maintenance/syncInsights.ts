import { isDeepStrictEqual } from 'node:util';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { MaintenanceRequest } from '../../../src/domain/maintenance';
import type { Complex } from '../../../src/domain/property';
import { ALL_AREAS } from '../../../src/domain/requestInsights';
import {
  createTally,
  isInBacklog,
  listMilestones,
  recordMilestone,
  summarizeTally,
  type Milestone,
  type Tally,
} from '../../../src/domain/requestTally';
import { requireRow } from '../core/authorization';
import type { ServerContext } from '../core/context';

/** Concurrent requests share the month's tally, so a burst takes more than the default 5. */
const MAX_TRANSACTION_ATTEMPTS = 10;

export interface MonthTally {
  complexId: string;
  month: string;
  scope: string;
  tally: Tally;
}

export function getTallyPath({ complexId, month, scope }: Omit<MonthTally, 'tally'>): string {
  return `requestTallies/${complexId}_${month}_${scope}`;
}

export function getSummaryPath({ complexId, month }: Pick<MonthTally, 'complexId' | 'month'>) {
  return `requestSummaries/${complexId}_${month}`;
}

function subtractMilestones(milestones: Milestone[], others: Milestone[]): Milestone[] {
  return milestones.filter(milestone => !others.some(other => isDeepStrictEqual(milestone, other)));
}

async function readTally(
  { firestore }: ServerContext,
  transaction: Transaction,
  key: Omit<MonthTally, 'tally'>,
): Promise<MonthTally> {
  const snapshot = await transaction.get(firestore.doc(getTallyPath(key)));
  return { ...key, tally: snapshot.get('tally') ?? createTally() };
}

function writeTally({ firestore }: ServerContext, transaction: Transaction, row: MonthTally): void {
  const { complexId, month, scope, tally } = row;
  const summary = { complexId, month, figuresByScope: { [scope]: summarizeTally(tally) } };
  transaction.set(firestore.doc(getTallyPath(row)), row);
  transaction.set(firestore.doc(getSummaryPath(row)), summary, { merge: true });
}

/**
 * Applies the difference between the request as it is now and the milestones that
 * `countedRequests` holds for it. The event's own data is not used, so its order is irrelevant,
 * and a redelivery finds no difference.
 */
export async function syncInsights(
  context: ServerContext,
  { id, complexId, areaId }: Pick<MaintenanceRequest, 'id' | 'complexId' | 'areaId'>,
): Promise<void> {
  const { firestore } = context;
  const { timezone } = await requireRow<Complex>(context, complexId, `complexes/${complexId}`);
  const countedReference = firestore.doc(`countedRequests/${id}`);
  const scopes = [ALL_AREAS, areaId];

  async function applyDifference(transaction: Transaction): Promise<void> {
    const [request, countedSnapshot] = await Promise.all([
      requireRow<MaintenanceRequest>(context, complexId, `maintenanceRequests/${id}`, transaction),
      transaction.get(countedReference),
    ]);
    const counted: Milestone[] = countedSnapshot.get('milestones') ?? [];
    const milestones = listMilestones(request, timezone);
    const changes = [
      ...subtractMilestones(counted, milestones).map(milestone => [milestone, -1] as const),
      ...subtractMilestones(milestones, counted).map(milestone => [milestone, 1] as const),
    ];
    if (changes.length === 0) {
      return;
    }

    const months = [...new Set(changes.map(([milestone]) => milestone.month))];
    const keys = months.flatMap(month => scopes.map(scope => ({ complexId, month, scope })));
    for (const row of await Promise.all(keys.map(key => readTally(context, transaction, key)))) {
      changes
        .filter(([milestone]) => milestone.month === row.month)
        .forEach(([milestone, change]) => recordMilestone(row.tally, milestone, change));
      writeTally(context, transaction, row);
    }

    const growth = FieldValue.increment(
      Number(isInBacklog(milestones)) - Number(isInBacklog(counted)),
    );
    const backlog = { complexId, countsByScope: { [ALL_AREAS]: growth, [areaId]: growth } };
    transaction.set(firestore.doc(`requestBacklogs/${complexId}`), backlog, { merge: true });
    transaction.set(countedReference, { complexId, milestones });
  }

  await firestore.runTransaction(applyDifference, { maxAttempts: MAX_TRANSACTION_ATTEMPTS });
}
