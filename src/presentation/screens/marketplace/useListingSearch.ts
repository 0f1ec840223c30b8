import { useState } from 'react';
import type { Listing } from '../../../domain/listing';
import { MAX_SKIPPED_LISTING_COUNT } from '../../../domain/listingSearch';
import { matchesQuery } from '../../../domain/search';
import type { ListingFilter } from '../../../infrastructure/services/marketplace.service';
import { useLiveList, type LiveListResult } from '../../hooks/useLiveList';
import { useMemberServices } from '../../providers/contexts';
import { useBlockedIds } from '../moderation/useBlockedIds';

interface ListingSearch {
  /** Changes with `filter` and `query`. */
  key: string;
  /** The matches. It offers no further page while the search is paused. */
  list: LiveListResult<Listing>;
  /** The search has reached its read limit, and older listings may still match. */
  isPaused: boolean;
  resumeSearch(): void;
}

/** An empty `query` matches every listing. Blocked neighbors' listings never match. */
export function useListingSearch(filter: ListingFilter, query: string): ListingSearch {
  const key = `${filter}:${query}`;
  const source = useMemberServices().marketplace.watchListings(filter, query);
  const candidates = useLiveList(source);
  const blockedIds = useBlockedIds();
  const [resumption, setResumption] = useState({ key, skippedCount: 0 });

  const rows = candidates.rows.filter(
    listing => !blockedIds.has(listing.sellerId) && matchesQuery(listing.title, query),
  );
  const skippedCount = candidates.rows.length - rows.length;
  const resumedCount = resumption.key === key ? resumption.skippedCount : 0;
  // The cache holds one page and reports no more, which must not read as "No results".
  const isFullCachedPage = !candidates.isLive && candidates.rows.length >= source.pageSize;
  const hasMore = candidates.hasMore || isFullCachedPage;
  const isPaused = hasMore && skippedCount - resumedCount >= MAX_SKIPPED_LISTING_COUNT;

  return {
    key,
    list: { ...candidates, rows, hasMore: hasMore && !isPaused },
    isPaused,
    resumeSearch: () => setResumption({ key, skippedCount }),
  };
}
