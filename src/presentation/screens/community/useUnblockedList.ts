import { useMemo } from 'react';
import type { ListSource } from '../../../domain/interfaces/LiveSource';
import type { Post, Reply } from '../../../domain/post';
import { useLiveList, type LiveListResult } from '../../hooks/useLiveList';
import { useBlockedIds } from '../moderation/useBlockedIds';

/** A live list without the rows of blocked neighbors. */
export function useUnblockedList<Row extends Post | Reply>(
  source: ListSource<Row>,
): LiveListResult<Row> {
  const list = useLiveList(source);
  const blockedIds = useBlockedIds();
  const rows = useMemo(
    () => list.rows.filter(row => !blockedIds.has(row.authorId)),
    [list.rows, blockedIds],
  );
  return { ...list, rows, isEmpty: list.status === 'ready' && rows.length === 0 && !list.hasMore };
}
