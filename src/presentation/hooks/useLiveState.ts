import { useSyncExternalStore } from 'react';
import type { LiveQuery, LiveState } from '../store/live/liveQuery';

export function useLiveState<Value>(query: LiveQuery<Value>): LiveState<Value> {
  return useSyncExternalStore(query.subscribe, query.getState);
}

/** Renders again only when the value changes, not when the status does. */
export function useLiveValue<Value>(query: LiveQuery<Value>): Value | undefined {
  return useSyncExternalStore(query.subscribe, () => query.getState().value);
}
