import { getCalendarDate } from '../../../domain/time';
import { useTimeContext } from '../../hooks/useTimeContext';

/** The complex's calendar date by the server's clock, as `YYYY-MM-DD`. */
export function useToday(): string {
  const { now, timezone } = useTimeContext();
  return getCalendarDate(now, timezone);
}
