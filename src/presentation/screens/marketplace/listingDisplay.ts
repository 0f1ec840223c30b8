import type {
  Listing,
  ListingCondition,
  ListingStatus,
  ListingType,
} from '../../../domain/listing';
import { formatPrice } from '../../../domain/price';
import type { BadgeProps } from '../../components/Badge';

export const LISTING_TYPE_LABELS: Record<ListingType, string> = {
  sell: 'For sale',
  trade: 'Trade',
  free: 'Free',
};

export const CONDITION_LABELS: Record<ListingCondition, string> = {
  new: 'New condition',
  good: 'Good condition',
  fair: 'Fair condition',
};

/** What the status `sold` is called for each type. */
export const SOLD_LABELS: Record<ListingType, string> = {
  sell: 'Sold',
  trade: 'Traded',
  free: 'Given away',
};

const STATUS_BADGES: Record<Exclude<ListingStatus, 'sold'>, BadgeProps> = {
  open: { label: 'Available', tone: 'success' },
  reserved: { label: 'Reserved', tone: 'warning' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
};

export const UNAVAILABLE_MESSAGE = 'This listing has been taken down.';

export function getListingStatusBadge({ status, type }: Listing): BadgeProps {
  return status === 'sold' ? { label: SOLD_LABELS[type], tone: 'info' } : STATUS_BADGES[status];
}

/** Formats as "$85", "Trade" or "Free". */
export function formatListingTerms({ type, priceMinor, currency }: Listing): string {
  return priceMinor === null ? LISTING_TYPE_LABELS[type] : formatPrice(priceMinor, currency);
}
