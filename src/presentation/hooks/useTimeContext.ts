import { useEffect, useReducer } from 'react';
import { MINUTE_MS, type TimeContext } from '../../domain/time';
import { useServices } from '../providers/contexts';
import { useComplex } from './useAccount';

/** Renders again every minute, so that ages and deadlines stay current. */
export function useTimeContext(): TimeContext {
  const { clock } = useServices();
  const { timezone } = useComplex();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(requestRender, MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  useEffect(() => clock.onCorrection(requestRender), [clock]);
  return { now: clock.getNow(), timezone };
}
