import type { ReactNode } from 'react';
import { useIsOffline } from '../../hooks/useConnection';
import type { LiveListResult } from '../../hooks/useLiveList';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { ErrorState } from './ErrorState';
import { CardSkeletons } from './Skeleton';

interface ListPlaceholderProps {
  list: Pick<LiveListResult<unknown>, 'status' | 'hasMore' | 'refresh'>;
  /** Without it, a list that has loaded shows nothing. */
  empty?: EmptyStateProps;
  skeleton?: ReactNode;
}

/** The loading, error or empty state of a list that has no rows to show. */
export function ListPlaceholder({ list, empty, skeleton }: ListPlaceholderProps) {
  const isOffline = useIsOffline();
  const isLoading = list.status === 'loading' || list.hasMore;
  if (list.status === 'error' || (isLoading && isOffline)) {
    return <ErrorState onRetry={list.refresh} />;
  }
  if (isLoading) {
    return skeleton ?? <CardSkeletons />;
  }
  return empty && <EmptyState {...empty} />;
}
