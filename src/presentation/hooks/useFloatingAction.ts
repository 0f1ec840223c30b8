import type { ScreenProps } from '../components/frame/Screen';
import type { LiveListResult } from './useLiveList';
import { useLoadState } from './useLoadState';

type FloatingAction = ScreenProps['floatingAction'];

/** Returns `action` unless `list` shows its empty or error state, which the button would cover. */
export function useFloatingAction(
  list: LiveListResult<unknown>,
  action: FloatingAction,
): FloatingAction {
  const loadState = useLoadState(list);
  return list.rows.length > 0 || loadState === 'loading' ? action : undefined;
}
