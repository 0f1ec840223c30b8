import { useLiveList } from '../../hooks/useLiveList';
import { useMemberServices } from '../../providers/contexts';
import { useReportedTargetCount } from '../moderation/useReportedTargetCount';

export function useQueueCounts(): { applicantCount: number; reportCount: number } {
  const applicants = useLiveList(useMemberServices().members.watchApplicants());
  return { applicantCount: applicants.rows.length, reportCount: useReportedTargetCount() };
}
