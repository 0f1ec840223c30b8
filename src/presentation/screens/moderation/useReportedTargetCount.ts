import { groupReports } from '../../../domain/report';
import { useLiveList } from '../../hooks/useLiveList';
import { useMemberServices } from '../../providers/contexts';

export function useReportedTargetCount(): number {
  const { rows } = useLiveList(useMemberServices().moderation.watchOpenReports());
  return groupReports(rows).length;
}
