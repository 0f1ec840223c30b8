import { getCalendarMonth } from './calendarMonth';
import type { MaintenanceRequest } from './maintenance';
import type { MonthFigures } from './requestInsights';
import { MINUTE_MS } from './time';

/** Bounds a histogram at 900 keys per power of ten, and the error of a median at 0.5%. */
const SIGNIFICANT_DIGITS = 3;

type MilestoneKind = 'opened' | 'acknowledged' | 'resolved' | 'reopened' | 'cancelled';

const BACKLOG_CHANGES: Record<MilestoneKind, number> = {
  opened: 1,
  acknowledged: 0,
  resolved: -1,
  reopened: 1,
  cancelled: -1,
};

export type RequestTimes = Pick<
  MaintenanceRequest,
  'createdAt' | 'acknowledgedAt' | 'resolvedAt' | 'cancelledAt' | 'reopenings'
>;

export interface Milestone {
  kind: MilestoneKind;
  month: string;
  /** Since the request was opened. */
  elapsedMinutes: number;
}

/** The number of requests for each value of `elapsedMinutes`. */
type Histogram = Record<string, number>;

/** The milestones of one month, in one area or in all of them. */
export type Tally = Partial<Record<MilestoneKind, Histogram>>;

export function roundToMinutes(durationMs: number): number {
  return Number(Math.round(durationMs / MINUTE_MS).toPrecision(SIGNIFICANT_DIGITS));
}

/**
 * A resolution that is reopened within its month is omitted. One that is reopened later stays, so
 * that the figures of a finished month never change.
 */
export function listMilestones(request: RequestTimes, timezone: string): Milestone[] {
  const getMonth = (time: number) => getCalendarMonth(time, timezone);

  function createMilestone(kind: MilestoneKind, time: number | null): Milestone | null {
    if (!time) {
      return null;
    }
    return {
      kind,
      month: getMonth(time),
      elapsedMinutes: roundToMinutes(time - request.createdAt),
    };
  }

  const lateReopenings = (request.reopenings ?? []).filter(
    ({ resolvedAt, reopenedAt }) => getMonth(resolvedAt) < getMonth(reopenedAt),
  );
  return [
    createMilestone('opened', request.createdAt),
    createMilestone('acknowledged', request.acknowledgedAt),
    ...lateReopenings.flatMap(({ resolvedAt, reopenedAt }) => [
      createMilestone('resolved', resolvedAt),
      createMilestone('reopened', reopenedAt),
    ]),
    createMilestone('resolved', request.resolvedAt),
    createMilestone('cancelled', request.cancelledAt),
  ].filter(milestone => milestone !== null);
}

/** Every month in which the request has a milestone, or has had one. */
export function listAffectedMonths(request: RequestTimes, timezone: string): string[] {
  const months = [
    ...listMilestones(request, timezone).map(milestone => milestone.month),
    ...(request.reopenings ?? []).map(({ resolvedAt }) => getCalendarMonth(resolvedAt, timezone)),
  ];
  return [...new Set(months)];
}

/** Returns 1 for the milestones of an open request, and otherwise 0. */
export function countBacklog(milestones: Milestone[]): number {
  return milestones.reduce((sum, milestone) => sum + BACKLOG_CHANGES[milestone.kind], 0);
}

function listSortedMinutes(histogram: Histogram): number[] {
  return Object.entries(histogram)
    .flatMap(([minutes, count]) => Array<number>(count).fill(Number(minutes)))
    .sort((first, second) => first - second);
}

function computeMedian(histogram: Histogram = {}): number | null {
  const minutes = listSortedMinutes(histogram);
  const lower = minutes[Math.floor((minutes.length - 1) / 2)];
  const upper = minutes[Math.floor(minutes.length / 2)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}

function countRequests(histogram: Histogram = {}): number {
  return Object.values(histogram).reduce((sum, count) => sum + count, 0);
}

export function summarizeTally(tally: Tally): MonthFigures {
  return {
    openedCount: countRequests(tally.opened),
    resolvedCount: countRequests(tally.resolved),
    reopenedCount: countRequests(tally.reopened),
    cancelledCount: countRequests(tally.cancelled),
    medianMinutesToAcknowledge: computeMedian(tally.acknowledged),
    medianMinutesToResolve: computeMedian(tally.resolved),
  };
}
