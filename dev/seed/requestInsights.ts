import {
  getSummaryPath,
  getTallyPath,
  type TallyKey,
} from '../../functions/src/maintenance/syncInsights';
import type { MaintenanceRequest } from '../../src/domain/maintenance';
import { ALL_AREAS, type RequestSummary } from '../../src/domain/requestInsights';
import {
  countBacklog,
  listMilestones,
  summarizeTally,
  type Milestone,
  type RequestTimes,
  type Tally,
} from '../../src/domain/requestTally';

type CountedRequest = RequestTimes & Pick<MaintenanceRequest, 'id' | 'areaId'>;

/** Adds `milestone` to `tally` in place. */
export function recordMilestone(tally: Tally, { kind, elapsedMinutes }: Milestone): void {
  const histogram = (tally[kind] ??= {});
  histogram[elapsedMinutes] = (histogram[elapsedMinutes] ?? 0) + 1;
}

/** Returns, by path, the documents that `syncInsights` would write for a complex's `requests`. */
export function buildInsightDocuments(
  requests: CountedRequest[],
  { complexId, timezone }: { complexId: string; timezone: string },
): Record<string, object> {
  const countedRequests: Record<string, object> = {};
  const tallies: Record<string, TallyKey & { tally: Tally }> = {};
  const summaries: Record<string, Omit<RequestSummary, 'id'>> = {};
  const countsByScope: Record<string, number> = {};

  for (const request of requests) {
    const milestones = listMilestones(request, timezone);
    countedRequests[`countedRequests/${request.id}`] = { complexId, milestones };
    for (const scope of [ALL_AREAS, request.areaId]) {
      countsByScope[scope] = (countsByScope[scope] ?? 0) + countBacklog(milestones);
      for (const milestone of milestones) {
        const key = { complexId, month: milestone.month, scope };
        const row = (tallies[getTallyPath(key)] ??= { ...key, tally: {} });
        recordMilestone(row.tally, milestone);
      }
    }
  }
  for (const { month, scope, tally } of Object.values(tallies)) {
    const key = { complexId, month };
    const summary = (summaries[getSummaryPath(key)] ??= { ...key, figuresByScope: {} });
    summary.figuresByScope[scope] = summarizeTally(tally);
  }
  const backlog = { [`requestBacklogs/${complexId}`]: { complexId, countsByScope } };
  return { ...countedRequests, ...tallies, ...summaries, ...backlog };
}
