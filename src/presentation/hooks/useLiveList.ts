import type { ListSource } from '../../domain/interfaces/LiveSource';
import { useMemberSession } from '../providers/contexts';
import type { Identified } from '../store/live/liveRegistry';
import { useLiveState } from './useLiveState';

const NO_ROWS: never[] = [];

export interface LiveListResult<Row> {
  /** A row keeps its identity until it changes. */
  rows: Row[];
  /** `loading` and `error` mean that there are no rows to show, not even cached ones. */
  status: 'loading' | 'ready' | 'error';
  /** The list has loaded and has no rows. */
  isEmpty: boolean;
  /** The rows come from the server, not from the cache. */
  isLive: boolean;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
  refresh(): void;
}

/** Returns the cached page at once, then follows the server. `source` need not be memoized. */
export function useLiveList<Row extends Identified>(source: ListSource<Row>): LiveListResult<Row> {
  const query = useMemberSession().live.getList(source);
  const { value, status, isLoadingMore } = useLiveState(query);
  const emptyStatus = status === 'connecting' ? 'loading' : 'error';
  return {
    rows: value?.rows ?? NO_ROWS,
    status: value ? 'ready' : emptyStatus,
    isEmpty: value?.rows.length === 0,
    isLive: status === 'live',
    hasMore: value?.hasMore ?? false,
    isLoadingMore,
    loadMore: () => query.getState().value?.hasMore && query.loadMore(),
    refresh: query.refresh,
  };
}
