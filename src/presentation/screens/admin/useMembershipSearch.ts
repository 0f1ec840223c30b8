import type { ListSource } from '../../../domain/interfaces/LiveSource';
import {
  getMemberQueryToken,
  matchesMemberQuery,
  type Membership,
} from '../../../domain/membership';
import type { EmptyStateProps } from '../../components/states/EmptyState';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useLiveList, type LiveListResult } from '../../hooks/useLiveList';

export const NO_RESULTS_STATE: EmptyStateProps = {
  icon: 'search-off',
  tone: 'neutral',
  title: 'Nobody found',
  message: 'Try another name, unit or e-mail.',
};

/** The server filters by the longest word of `query`, and this hook by the other words. */
export function useMembershipSearch(
  query: string,
  watchMemberships: (searchToken: string | null) => ListSource<Membership>,
): LiveListResult<Membership> {
  const debouncedQuery = useDebouncedValue(query);
  const searchToken = getMemberQueryToken(debouncedQuery);
  const list = useLiveList(watchMemberships(searchToken));
  return searchToken
    ? { ...list, rows: list.rows.filter(row => matchesMemberQuery(row, debouncedQuery)) }
    : list;
}
