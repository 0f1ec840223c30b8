import { useMemo } from 'react';
import { groupReports, REPORT_QUEUE_ID } from '../../../domain/report';
import { LiveList } from '../../components/states/LiveList';
import { useLiveList } from '../../hooks/useLiveList';
import { useViewedTarget } from '../../hooks/useViewedTarget';
import { useMemberServices } from '../../providers/contexts';
import { ReportCard } from './ReportCard';

export function ReportQueue() {
  const list = useLiveList(useMemberServices().moderation.watchOpenReports());
  const groups = useMemo(() => groupReports(list.rows), [list.rows]);
  useViewedTarget(REPORT_QUEUE_ID);
  return (
    <LiveList
      list={{ ...list, rows: groups }}
      empty={{
        icon: 'verified-user',
        tone: 'success',
        title: 'Nothing to review',
        message: 'Whatever residents report will appear here.',
      }}
      renderRow={group => <ReportCard group={group} />}
    />
  );
}
