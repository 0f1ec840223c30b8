import type { ReactNode } from 'react';
import type { LiveListResult } from '../../hooks/useLiveList';
import { useLoadState } from '../../hooks/useLoadState';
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
  const loadState = useLoadState(list);
  if (loadState === 'failed') {
    return <ErrorState onRetry={list.refresh} />;
  }
  if (loadState === 'loading') {
    return skeleton ?? <CardSkeletons />;
  }
  return empty && <EmptyState {...empty} />;
}
