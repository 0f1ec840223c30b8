import { PRIORITY_LABELS, type MaintenanceRequest } from '../../../domain/maintenance';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Row } from '../../components/Stack';
import { getStatusBadge, STILL_BROKEN_BADGE } from './requestDisplay';

/** Normal priority is the default, and gets no badge. */
export function listRequestBadges(request: MaintenanceRequest): BadgeProps[] {
  const { status, priority, isStillBroken } = request;
  const priorityBadge: BadgeProps = {
    label: `${PRIORITY_LABELS[priority]} priority`,
    tone: priority === 'high' ? 'error' : 'neutral',
  };
  return [
    getStatusBadge(status),
    ...(isStillBroken ? [STILL_BROKEN_BADGE] : []),
    ...(priority === 'normal' ? [] : [priorityBadge]),
  ];
}

export function RequestBadges({ badges }: { badges: BadgeProps[] }) {
  return (
    <Row gap="sm" isWrapping>
      {badges.map(badge => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Row>
  );
}
