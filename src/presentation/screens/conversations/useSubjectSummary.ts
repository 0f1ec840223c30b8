import type { Conversation, SubjectType } from '../../../domain/conversation';
import type { Listing } from '../../../domain/listing';
import type { LostFoundItem } from '../../../domain/lostFound';
import { joinDetails } from '../../../domain/text';
import type { BadgeProps } from '../../components/Badge';
import type { IconName } from '../../components/Icon';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { useMemberServices } from '../../providers/contexts';
import { getItemBadge, KIND_BADGES } from '../lostFound/lostFoundDisplay';
import { formatListingTerms, getListingStatusBadge } from '../marketplace/listingDisplay';

export interface SubjectSummary {
  title: string;
  detail: string;
  icon: IconName;
  photoUri?: string;
  /** Absent while the subject is open. */
  badge?: BadgeProps;
  /** The subject has loaded, so its detail screen can open. */
  isAvailable: boolean;
}

const SUBJECT_DEFAULTS: Record<SubjectType, Pick<SubjectSummary, 'title' | 'icon'>> = {
  listing: { title: 'Marketplace listing', icon: 'storefront' },
  lostfound: { title: 'Lost & Found item', icon: 'search' },
};

function describeListing(listing: Listing): Pick<SubjectSummary, 'detail' | 'badge'> {
  return {
    detail: formatListingTerms(listing),
    badge: listing.status === 'open' ? undefined : getListingStatusBadge(listing),
  };
}

function describeItem(item: LostFoundItem): Pick<SubjectSummary, 'detail' | 'badge'> {
  return {
    detail: joinDetails(KIND_BADGES[item.kind].label, item.locationText),
    badge: item.status === 'open' ? undefined : getItemBadge(item),
  };
}

/** Follows the listing or item, and falls back to the copied title once it is deleted or hidden. */
export function useSubjectSummary(conversation: Conversation): SubjectSummary {
  const { subjectType, subjectId, subjectTitle } = conversation;
  const { marketplace, lostFound } = useMemberServices();
  const { row, status } = useLiveDocument<Listing | LostFoundItem>(
    subjectType === 'listing'
      ? marketplace.watchListing(subjectId)
      : lostFound.watchItem(subjectId),
  );
  const { title, icon } = SUBJECT_DEFAULTS[subjectType];
  if (!row) {
    const detail = status === 'unavailable' ? 'No longer available' : '';
    return { title: subjectTitle ?? title, detail, icon, isAvailable: false };
  }
  return {
    ...('sellerId' in row ? describeListing(row) : describeItem(row)),
    title: row.title,
    icon,
    photoUri: row.photoUrls[0],
    isAvailable: true,
  };
}
