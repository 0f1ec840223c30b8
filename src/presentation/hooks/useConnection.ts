import { useStore } from 'zustand';
import { useRuntime } from '../providers/contexts';

export function useIsOffline(): boolean {
  return useStore(useRuntime().connection, state => state.isOffline);
}
