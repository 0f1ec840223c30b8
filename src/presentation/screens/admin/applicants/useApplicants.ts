import { useMemo } from 'react';
import type { Membership } from '../../../../domain/membership';
import type { ApplicantCheck } from '../../../../domain/verification';
import type { EmptyStateProps } from '../../../components/states/EmptyState';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useLiveList, type LiveListResult } from '../../../hooks/useLiveList';
import { useMemberServices } from '../../../providers/contexts';
import { useFetchedValue } from '../useFetchedValue';
import { NO_RESULTS_STATE, useMembershipSearch } from '../useMembershipSearch';

const EMPTY_QUEUE_STATE: EmptyStateProps = {
  icon: 'how-to-reg',
  tone: 'success',
  title: 'Nobody is waiting',
  message: 'Residents who ask to join will appear here.',
};

export interface Applicants {
  /** The applicants who match the query. Refreshing it also repeats the checks. */
  list: LiveListResult<Membership>;
  emptyState: EmptyStateProps;
  /** Somebody is waiting, whether or not they match the query. */
  hasApplicants: boolean;
  /** Null until the first check has loaded. */
  hasRoster: boolean | null;
  hasCheckFailed: boolean;
  getCheck(applicant: Membership): ApplicantCheck | undefined;
}

/**
 * Checks only the loaded applicants. `isApproving` suspends the checks, which each chunk of a bulk
 * approval would otherwise repeat.
 */
export function useApplicants(query: string, isApproving: boolean): Applicants {
  const { members } = useMemberServices();
  const queue = useLiveList(members.watchApplicants());
  const list = useMembershipSearch(query, members.watchApplicants);
  const loadedRows = [...list.rows, ...queue.rows];
  const userIds = [...new Set(loadedRows.map(row => row.userId))];
  const versions = new Set(loadedRows.map(row => `${row.userId}:${row.submittedAt}`));
  const checkKey = useDebouncedValue([...versions].sort().join());
  const isCheckNeeded = checkKey !== '' && userIds.length > 0 && !isApproving;
  const fetched = useFetchedValue(
    () => members.checkApplicants(userIds),
    isCheckNeeded ? checkKey : null,
  );
  const checksById = useMemo(
    () => new Map(fetched.value?.checks.map(check => [check.userId, check])),
    [fetched.value],
  );

  function refreshApplicants(): void {
    list.refresh();
    fetched.refresh();
  }

  function getCheck({ userId, towerId, unit }: Membership): ApplicantCheck | undefined {
    const check = checksById.get(userId);
    // An applicant can edit their request after it was checked.
    return check?.towerId === towerId && check.unit === unit ? check : undefined;
  }

  return {
    list: { ...list, refresh: refreshApplicants },
    emptyState: queue.isEmpty || query === '' ? EMPTY_QUEUE_STATE : NO_RESULTS_STATE,
    hasApplicants: queue.rows.length > 0,
    hasRoster: fetched.value?.hasRoster ?? null,
    hasCheckFailed: fetched.hasFailed,
    getCheck,
  };
}
