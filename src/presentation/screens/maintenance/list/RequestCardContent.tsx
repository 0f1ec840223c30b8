import type { ReactNode } from 'react';
import type { MaintenanceRequest } from '../../../../domain/maintenance';
import { joinDetails } from '../../../../domain/text';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { listRequestBadges, RequestBadges } from '../RequestBadges';

interface RequestCardContentProps {
  request: MaintenanceRequest;
  detail: string;
  leading: ReactNode;
  children: ReactNode;
}

export function buildRequestLabel(request: MaintenanceRequest, detail: string): string {
  const badgeLabels = listRequestBadges(request).map(badge => badge.label);
  return joinDetails(request.title, ...badgeLabels, detail);
}

/** The layout that a resident's and a manager's request cards share. */
export function RequestCardContent({ request, detail, ...props }: RequestCardContentProps) {
  return (
    <Card>
      <Row gap="md" align="flex-start">
        {props.leading}
        <Column isFlexible gap="sm">
          <Column>
            <Text variant="bodyStrong" numberOfLines={2}>
              {request.title}
            </Text>
            <Text variant="caption" isSecondary>
              {detail}
            </Text>
          </Column>
          <RequestBadges badges={listRequestBadges(request)} />
        </Column>
      </Row>
      {props.children}
    </Card>
  );
}
