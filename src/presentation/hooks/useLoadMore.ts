import { useEffect, useState } from 'react';
import type { Identified } from '../store/live/liveRegistry';
import type { LiveListResult } from './useLiveList';

/** Returns the handler for a list that has scrolled to its last row. */
export function useLoadMore(list: LiveListResult<Identified>): () => void {
  const { rows, hasMore, isLive, isLoadingMore, loadMore } = list;
  const lastId = rows.at(-1)?.id;
  const [reachedId, setReachedId] = useState<string>();

  // The end can be reached while the rows are still cached ones, and a filter can hide a whole page.
  const isAtEnd = lastId === undefined || lastId === reachedId;
  useEffect(() => {
    if (isAtEnd && hasMore && isLive && !isLoadingMore) {
      loadMore();
    }
  }, [isAtEnd, hasMore, isLive, isLoadingMore, loadMore]);

  return () => setReachedId(lastId);
}
