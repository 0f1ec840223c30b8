import { useMemo } from 'react';
import type { Post, Reply } from '../../../domain/post';
import type { LiveListResult } from '../../hooks/useLiveList';
import { useBlockedIds } from '../moderation/useBlockedIds';

/** Returns `list` without the rows of blocked neighbors. */
export function useUnblockedList<Row extends Post | Reply>(
  list: LiveListResult<Row>,
): LiveListResult<Row> {
  const blockedIds = useBlockedIds();
  const rows = useMemo(
    () => list.rows.filter(row => !blockedIds.has(row.authorId)),
    [list.rows, blockedIds],
  );
  return { ...list, rows, isEmpty: list.status === 'ready' && rows.length === 0 && !list.hasMore };
}
