import { useIsOffline } from './useConnection';
import type { LiveListResult } from './useLiveList';

/** Why `list` has no rows. A page that cannot load because the phone is offline has `failed`. */
export function useLoadState(
  list: Pick<LiveListResult<unknown>, 'status' | 'hasMore'>,
): 'loading' | 'failed' | 'loaded' {
  const isOffline = useIsOffline();
  const isLoading = list.status === 'loading' || list.hasMore;
  if (list.status === 'error' || (isLoading && isOffline)) {
    return 'failed';
  }
  return isLoading ? 'loading' : 'loaded';
}
