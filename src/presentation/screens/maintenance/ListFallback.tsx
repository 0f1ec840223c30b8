import { ErrorState } from '../../components/states/ErrorState';
import { CardSkeletons } from '../../components/states/Skeleton';
import { useIsOffline } from '../../hooks/useConnection';
import type { LiveListResult } from '../../hooks/useLiveList';

/** Shown in place of an embedded list that is not ready. */
export function ListFallback({ list }: { list: LiveListResult<unknown> }) {
  const hasFailed = useIsOffline() || list.status === 'error';
  return hasFailed ? <ErrorState onRetry={list.refresh} /> : <CardSkeletons count={1} />;
}
