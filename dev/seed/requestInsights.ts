import {
  getSummaryPath,
  getTallyPath,
  type MonthTally,
} from '../../functions/src/maintenance/syncInsights';
import type { MaintenanceRequest } from '../../src/domain/maintenance';
import { ALL_AREAS, type RequestSummary } from '../../src/domain/requestInsights';
import {
  createTally,
  isInBacklog,
  listMilestones,
  recordMilestone,
  summarizeTally,
  type RequestTimes,
} from '../../src/domain/requestTally';

type CountedRequest = RequestTimes & Pick<MaintenanceRequest, 'id' | 'areaId'>;

/** Returns, by path, the documents that `syncInsights` would write for a complex's `requests`. */
export function buildInsightDocuments(
  requests: CountedRequest[],
  { complexId, timezone }: { complexId: string; timezone: string },
): Record<string, object> {
  const countedRequests: Record<string, object> = {};
  const tallies: Record<string, MonthTally> = {};
  const summaries: Record<string, Omit<RequestSummary, 'id'>> = {};
  const countsByScope: Record<string, number> = {};

  for (const request of requests) {
    const milestones = listMilestones(request, timezone);
    countedRequests[`countedRequests/${request.id}`] = { complexId, milestones };
    for (const scope of [ALL_AREAS, request.areaId]) {
      countsByScope[scope] = (countsByScope[scope] ?? 0) + Number(isInBacklog(milestones));
      for (const milestone of milestones) {
        const key = { complexId, month: milestone.month, scope };
        const row = (tallies[getTallyPath(key)] ??= { ...key, tally: createTally() });
        recordMilestone(row.tally, milestone, 1);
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
