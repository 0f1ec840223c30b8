import type { MaintenanceRequest } from '../../../../domain/maintenance';
import { joinDetails } from '../../../../domain/text';
import { formatDateTime } from '../../../../domain/time';
import { Card } from '../../../components/Card';
import { PhotoGrid } from '../../../components/photos/PhotoGrid';
import { Text } from '../../../components/Text';
import { useMember } from '../../../hooks/useAccount';
import { useTimeContext } from '../../../hooks/useTimeContext';
import { listRequestBadges, RequestBadges } from '../RequestBadges';
import { StatusActions } from '../StatusActions';
import { StatusProgress } from '../StatusProgress';
import { TitleBlock } from '../TitleBlock';
import { useAreaName } from '../useAreas';

export function RequestOverview({ request }: { request: MaintenanceRequest }) {
  const { isManager } = useMember();
  const areaName = useAreaName()(request.areaId);
  const reportedAt = formatDateTime(request.createdAt, useTimeContext());
  return (
    <Card>
      <TitleBlock icon="place" title={request.title} detail={joinDetails(areaName, reportedAt)} />
      <RequestBadges badges={listRequestBadges(request)} />
      <StatusProgress status={request.status} />
      <Text isSecondary selectable>
        {request.description}
      </Text>
      <PhotoGrid uris={request.photoUrls} />
      {isManager && <StatusActions requests={[request]} />}
    </Card>
  );
}
