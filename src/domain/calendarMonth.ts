import dayjs from 'dayjs';
import { toZonedTime } from './time';

// A month is a `YYYY-MM` string, so months sort and compare as text.
const MONTH_FORMAT = 'YYYY-MM';

export function getCalendarMonth(time: number, timezone: string): string {
  return toZonedTime(time, timezone).format(MONTH_FORMAT);
}

export function addMonths(month: string, monthCount: number): string {
  return dayjs.utc(`${month}-01`).add(monthCount, 'month').format(MONTH_FORMAT);
}

export function getMonthStart(month: string, timezone: string): number {
  return dayjs.tz(`${month}-01`, timezone).valueOf();
}

export function formatMonth(month: string, format = 'MMMM YYYY'): string {
  return dayjs.utc(`${month}-01`).format(format);
}
