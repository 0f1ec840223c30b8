import { mixed, number, object, type InferType, type Schema } from 'yup';
import { defineDocument, field } from './schema';
import { formatCount } from './text';

/** Figures are keyed by scope: an area id, or this value, which no area id can equal. */
export const ALL_AREAS = '*';

/** Insights charts this many months, and loads as many summaries. */
export const CHART_MONTH_COUNT = 6;

const optionalNumber = number().nullable().default(null);

const monthFiguresSchema = object({
  openedCount: field.integer,
  resolvedCount: field.integer,
  /** Only the requests that were resolved in an earlier month. */
  reopenedCount: field.integer,
  cancelledCount: field.integer,
  medianMinutesToAcknowledge: optionalNumber,
  medianMinutesToResolve: optionalNumber,
});
export type MonthFigures = InferType<typeof monthFiguresSchema>;

function defineScopeMap<Value>(valueSchema: Schema<Value>) {
  return mixed((scopes): scopes is Record<string, Value> =>
    Object.values(scopes).every(value => valueSchema.isValidSync(value)),
  ).defined();
}

export const requestSummarySchema = defineDocument({
  month: field.text,
  figuresByScope: defineScopeMap<MonthFigures>(monthFiguresSchema),
});
export type RequestSummary = InferType<typeof requestSummarySchema>;

/** The number of requests that are open now. */
export const requestBacklogSchema = defineDocument({
  countsByScope: defineScopeMap<number>(field.integer),
});
export type RequestBacklog = InferType<typeof requestBacklogSchema>;

export interface InsightData {
  /** Includes every summary from the month in question onward. A month without activity has none. */
  summaries: RequestSummary[];
  backlog: RequestBacklog | null;
}

export interface MonthInsights extends MonthFigures {
  /** The requests that were open at the end of the month. */
  backlogCount: number;
}

const NO_ACTIVITY: MonthFigures = {
  openedCount: 0,
  resolvedCount: 0,
  reopenedCount: 0,
  cancelledCount: 0,
  medianMinutesToAcknowledge: null,
  medianMinutesToResolve: null,
};

function getBacklogGrowth(figures: MonthFigures): number {
  const { openedCount, reopenedCount, resolvedCount, cancelledCount } = figures;
  return openedCount + reopenedCount - resolvedCount - cancelledCount;
}

/** The backlog is worked back from the present, so no summary before `month` is needed. */
export function getMonthInsights(
  { summaries, backlog }: InsightData,
  month: string,
  scope: string,
): MonthInsights {
  const getFigures = (summary?: RequestSummary) => summary?.figuresByScope[scope] ?? NO_ACTIVITY;
  const laterGrowth = summaries
    .filter(summary => summary.month > month)
    .reduce((sum, summary) => sum + getBacklogGrowth(getFigures(summary)), 0);
  return {
    ...getFigures(summaries.find(summary => summary.month === month)),
    backlogCount: (backlog?.countsByScope[scope] ?? 0) - laterGrowth,
  };
}

/** Formats as "45 min", "3.5 h" or "2.1 days". */
export function formatDuration(minutes: number): string {
  if (Math.round(minutes) < 60) {
    return `${Math.round(minutes)} min`;
  }
  const hours = Number((minutes / 60).toFixed(1));
  return hours < 24 ? `${hours} h` : formatCount(Number((hours / 24).toFixed(1)), 'day');
}
