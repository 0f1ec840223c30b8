import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { MaintenanceRequest } from '../../../../domain/maintenance';
import { joinDetails } from '../../../../domain/text';
import { formatAge } from '../../../../domain/time';
import { IconTile } from '../../../components/IconTile';
import { Touchable } from '../../../components/Touchable';
import { useTimeContext } from '../../../hooks/useTimeContext';
import { getRequestAppearance } from '../requestDisplay';
import { StatusProgress } from '../StatusProgress';
import { buildRequestLabel, RequestCardContent } from './RequestCardContent';

interface ResidentRequestCardProps {
  request: MaintenanceRequest;
  areaName: string;
}

export const ResidentRequestCard = memo(function ResidentRequestCardView({
  request,
  areaName,
}: ResidentRequestCardProps) {
  const { navigate } = useNavigation();
  const detail = joinDetails(areaName, formatAge(request.createdAt, useTimeContext()));
  return (
    <Touchable
      label={buildRequestLabel(request, detail)}
      onPress={() => navigate('RequestDetail', { requestId: request.id })}
    >
      <RequestCardContent
        request={request}
        detail={detail}
        leading={<IconTile {...getRequestAppearance(request)} size={40} />}
      >
        <StatusProgress status={request.status} />
      </RequestCardContent>
    </Touchable>
  );
});
