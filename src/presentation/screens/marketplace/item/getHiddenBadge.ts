import type { BadgeProps } from '../../../components/Badge';

/** Takes the place of the status badge on a card that only its owner can see. */
export function getHiddenBadge(item: { hidden: boolean; isRemoved: boolean }): BadgeProps | null {
  if (item.isRemoved) {
    return { label: 'Removed', tone: 'error' };
  }
  return item.hidden ? { label: 'Under review', tone: 'warning' } : null;
}
