import type { ScreenProps } from '../components/frame/Screen';
import { useIsOffline } from './useConnection';
import type { LiveListResult } from './useLiveList';

type FloatingAction = ScreenProps['floatingAction'];

/** Returns `action` unless `list` shows its empty or error state, which the button would cover. */
export function useFloatingAction(
  { rows, status, hasMore }: LiveListResult<unknown>,
  action: FloatingAction,
): FloatingAction {
  const isLoading = !useIsOffline() && (status === 'loading' || hasMore);
  return rows.length > 0 || isLoading ? action : undefined;
}
