import { getCalendarMonth } from './calendarMonth';
import type { MaintenanceRequest } from './maintenance';
import type { MonthFigures } from './requestInsights';
import { MINUTE_MS } from './time';

/** Bounds a histogram at 900 keys per power of ten, and the error of a median at 0.5%. */
const SIGNIFICANT_DIGITS = 3;

const MILESTONE_FIELDS = [
  ['opened', 'createdAt'],
  ['acknowledged', 'acknowledgedAt'],
  ['resolved', 'resolvedAt'],
  ['cancelled', 'cancelledAt'],
] as const;

type MilestoneKind = (typeof MILESTONE_FIELDS)[number][0];

export type RequestTimes = Pick<MaintenanceRequest, (typeof MILESTONE_FIELDS)[number][1]>;

export interface Milestone {
  kind: MilestoneKind;
  month: string;
  /** Since the request was opened. */
  elapsedMinutes: number;
}

/** The number of requests for each value of `elapsedMinutes`. */
type Histogram = Record<string, number>;

/** The milestones of one month, in one area or in all of them. */
export type Tally = Record<MilestoneKind, Histogram>;

export function createTally(): Tally {
  return { opened: {}, acknowledged: {}, resolved: {}, cancelled: {} };
}

export function listMilestones(request: RequestTimes, timezone: string): Milestone[] {
  return MILESTONE_FIELDS.flatMap(([kind, fieldName]) => {
    const time = request[fieldName];
    if (!time) {
      return [];
    }
    const minutes = Math.round((time - request.createdAt) / MINUTE_MS);
    const elapsedMinutes = Number(minutes.toPrecision(SIGNIFICANT_DIGITS));
    return [{ kind, month: getCalendarMonth(time, timezone), elapsedMinutes }];
  });
}

/** Adds `milestone` to `tally` in place, or removes it if `change` is -1. */
export function recordMilestone(tally: Tally, milestone: Milestone, change: 1 | -1): void {
  const histogram = tally[milestone.kind];
  const count = (histogram[milestone.elapsedMinutes] ?? 0) + change;
  if (count === 0) {
    delete histogram[milestone.elapsedMinutes];
  } else {
    histogram[milestone.elapsedMinutes] = count;
  }
}

/** Whether a request with these milestones is part of the backlog. */
export function isInBacklog(milestones: Milestone[]): boolean {
  const kinds = milestones.map(milestone => milestone.kind);
  return kinds.includes('opened') && !kinds.includes('resolved') && !kinds.includes('cancelled');
}

function listSortedMinutes(histogram: Histogram): number[] {
  return Object.entries(histogram)
    .flatMap(([minutes, count]) => Array<number>(count).fill(Number(minutes)))
    .sort((first, second) => first - second);
}

function computeMedian(histogram: Histogram): number | null {
  const minutes = listSortedMinutes(histogram);
  const lower = minutes[Math.floor((minutes.length - 1) / 2)];
  const upper = minutes[Math.floor(minutes.length / 2)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}

function countRequests(histogram: Histogram): number {
  return Object.values(histogram).reduce((sum, count) => sum + count, 0);
}

export function summarizeTally(tally: Tally): MonthFigures {
  return {
    openedCount: countRequests(tally.opened),
    resolvedCount: countRequests(tally.resolved),
    cancelledCount: countRequests(tally.cancelled),
    medianMinutesToAcknowledge: computeMedian(tally.acknowledged),
    medianMinutesToResolve: computeMedian(tally.resolved),
  };
}
