import { useState } from 'react';
import type { Post } from '../../../domain/post';
import { useMember } from '../../hooks/useAccount';
import type { LiveListResult } from '../../hooks/useLiveList';

interface DeferredPosts {
  visiblePosts: Post[];
  deferredCount: number;
  /** Increases each time that deferred posts become visible. */
  revealCount: number;
  revealPosts(): void;
}

/** Defers the posts that arrive after the feed has loaded, so that nothing moves under a reader. */
export function useDeferredPosts({ rows, isLive }: LiveListResult<Post>): DeferredPosts {
  const { userId } = useMember();
  const [cutoffTime, setCutoffTime] = useState<number | null>(null);
  const [revealCount, setRevealCount] = useState(0);
  const newestTime = rows[0]?.createdAt ?? null;
  const deferredPosts = rows.filter(post => cutoffTime !== null && post.createdAt > cutoffTime);

  function revealPosts(): void {
    setCutoffTime(newestTime);
    setRevealCount(revealCount + 1);
  }

  // A refresh subscribes again, which moves the cutoff to the newest post of its result.
  const nextCutoffTime = isLive ? (cutoffTime ?? newestTime) : null;
  const isEveryPostDeferred = rows.length > 0 && deferredPosts.length === rows.length;
  if (nextCutoffTime !== cutoffTime) {
    setCutoffTime(nextCutoffTime);
  } else if (isEveryPostDeferred || deferredPosts.some(post => post.authorId === userId)) {
    revealPosts();
  }

  return {
    visiblePosts: rows.slice(deferredPosts.length),
    deferredCount: deferredPosts.length,
    revealCount,
    revealPosts,
  };
}
