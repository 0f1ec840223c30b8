import { useMemo } from 'react';
import { useLiveValue } from '../../hooks/useLiveState';
import { useMemberSession } from '../../providers/contexts';

const NO_IDS: ReadonlySet<string> = new Set();

/** The neighbors whom the member has blocked. The set keeps its identity until it changes. */
export function useBlockedIds(): ReadonlySet<string> {
  const { live, services } = useMemberSession();
  const blocks = useLiveValue(live.getList(services.blocks.watchBlocks()))?.rows;
  return useMemo(
    () => (blocks?.length ? new Set(blocks.map(block => block.blockedId)) : NO_IDS),
    [blocks],
  );
}
