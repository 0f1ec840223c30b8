import type { Membership, MembershipStatus } from '../../../../domain/membership';
import type { BadgeProps } from '../../../components/Badge';

const MANAGER_BADGE: BadgeProps = { label: 'Manager', tone: 'info', icon: 'verified' };

const STATUS_BADGES: Record<Exclude<MembershipStatus, 'approved'>, BadgeProps> = {
  pending: { label: 'Waiting', tone: 'warning' },
  rejected: { label: 'Rejected', tone: 'neutral' },
  removed: { label: 'Removed', tone: 'neutral' },
};

/** An approved resident has no badge. */
export function getMemberBadge({ status, role }: Membership): BadgeProps | null {
  if (status !== 'approved') {
    return STATUS_BADGES[status];
  }
  return role === 'manager' ? MANAGER_BADGE : null;
}
