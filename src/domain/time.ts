import dayjs, { type Dayjs } from 'dayjs';
import timezonePlugin from 'dayjs/plugin/timezone';
import utcPlugin from 'dayjs/plugin/utc';

dayjs.extend(utcPlugin);
dayjs.extend(timezonePlugin);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The current server time and the complex's time zone. */
export interface TimeContext {
  now: number;
  timezone: string;
}

export function toZonedTime(time: number, timezone: string): Dayjs {
  return dayjs(time).tz(timezone);
}

export function getCalendarDate(time: number, timezone: string): string {
  return toZonedTime(time, timezone).format('YYYY-MM-DD');
}

/** Formats a `YYYY-MM-DD` date as "Today", "Yesterday", "Jan 4" or "Jan 4, 2026". */
export function formatCalendarDate(date: string, { now, timezone }: TimeContext): string {
  const day = dayjs.utc(date);
  const today = dayjs.utc(getCalendarDate(now, timezone));
  const dayCount = today.diff(day, 'day');
  if (dayCount === 0) {
    return 'Today';
  }
  if (dayCount === 1) {
    return 'Yesterday';
  }
  return day.format(day.year() === today.year() ? 'MMM D' : 'MMM D, YYYY');
}

export function formatDay(time: number, context: TimeContext): string {
  return formatCalendarDate(getCalendarDate(time, context.timezone), context);
}

/** A no-break space keeps AM or PM on the time's line. */
export function formatClockTime(time: number, { timezone }: TimeContext): string {
  return toZonedTime(time, timezone).format('h:mm\u00A0A');
}

export function formatDateTime(time: number, context: TimeContext): string {
  return `${formatDay(time, context)}, ${formatClockTime(time, context)}`;
}

/** Formats as "Just now", "12 min ago" or "5 h ago", and as the day after 24 hours. */
export function formatAge(time: number, context: TimeContext): string {
  const ageMs = context.now - time;
  if (ageMs < MINUTE_MS) {
    return 'Just now';
  }
  if (ageMs < HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  }
  if (ageMs < DAY_MS) {
    return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  }
  return formatDay(time, context);
}
