import type { LostFoundItem, LostFoundKind } from '../../../domain/lostFound';
import type { BadgeProps } from '../../components/Badge';

export const KIND_BADGES: Record<LostFoundKind, BadgeProps> = {
  lost: { label: 'Lost', tone: 'warning' },
  found: { label: 'Found', tone: 'info' },
};

const RESOLVED_BADGE: BadgeProps = { label: 'Resolved', tone: 'success', icon: 'check' };

export const UNAVAILABLE_MESSAGE = 'This item has been taken down.';

export function getItemBadge({ kind, status }: LostFoundItem): BadgeProps {
  return status === 'resolved' ? RESOLVED_BADGE : KIND_BADGES[kind];
}
