import { formatDuration, type MonthInsights } from '../../../../domain/requestInsights';

export interface Metric {
  key: keyof MonthInsights;
  label: string;
  description: string;
  formatValue(value: number): string;
}

const formatInteger = (value: number) => value.toLocaleString('en-US');

export const OPENED_METRIC: Metric = {
  key: 'openedCount',
  label: 'Opened',
  description: 'Requests sent in the month',
  formatValue: formatInteger,
};

export const COUNT_METRICS: Metric[] = [
  OPENED_METRIC,
  {
    key: 'resolvedCount',
    label: 'Resolved',
    description: 'Requests resolved in the month, and not reopened by its end',
    formatValue: formatInteger,
  },
  {
    key: 'backlogCount',
    label: 'Backlog',
    description: 'Requests still open at the end of the month',
    formatValue: formatInteger,
  },
];

export const DURATION_METRICS: Metric[] = [
  {
    key: 'medianMinutesToAcknowledge',
    label: 'Time to acknowledge',
    description: 'Median, for requests acknowledged in the month',
    formatValue: formatDuration,
  },
  {
    key: 'medianMinutesToResolve',
    label: 'Time to resolve',
    description: 'Median, for requests resolved in the month',
    formatValue: formatDuration,
  },
];

/** A median is null in a month with nothing to measure. */
export function formatMetric(metric: Metric, value: number | null): string {
  return value === null ? '–' : metric.formatValue(value);
}
