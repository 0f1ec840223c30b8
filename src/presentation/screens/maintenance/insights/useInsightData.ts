import { useEffect } from 'react';
import type { InsightData } from '../../../../domain/requestInsights';
import { useIsOffline } from '../../../hooks/useConnection';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { useLiveList } from '../../../hooks/useLiveList';
import { useMemberServices } from '../../../providers/contexts';

interface InsightDataResult {
  /** Null until every summary from `firstMonth` onward has loaded. */
  data: InsightData | null;
  hasFailed: boolean;
  /** Some request predates `month`, or may do so. */
  hasDataBefore(month: string): boolean;
  refresh(): void;
}

export function useInsightData(firstMonth: string): InsightDataResult {
  const { maintenance } = useMemberServices();
  const summaries = useLiveList(maintenance.watchSummaries());
  const backlog = useLiveDocument(maintenance.watchBacklog());
  const isOffline = useIsOffline();
  const { rows, hasMore, loadMore } = summaries;
  const needsMore = hasMore && rows.every(summary => summary.month > firstMonth);

  useEffect(() => {
    if (needsMore) {
      loadMore();
    }
  }, [needsMore, loadMore]);

  const statuses = [summaries.status, backlog.status];
  const isLoaded = !needsMore && !statuses.includes('loading') && !statuses.includes('error');
  return {
    data: isLoaded ? { summaries: rows, backlog: backlog.row } : null,
    hasFailed: !isLoaded && (isOffline || statuses.includes('error')),
    hasDataBefore: month => hasMore || rows.some(summary => summary.month < month),
    refresh: () => {
      summaries.refresh();
      backlog.refresh();
    },
  };
}
