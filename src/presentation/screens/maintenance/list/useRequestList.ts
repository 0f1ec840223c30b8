import type { MaintenanceRequest, RequestFilter } from '../../../../domain/maintenance';
import { useIsOffline } from '../../../hooks/useConnection';
import { useLiveList, type LiveListResult } from '../../../hooks/useLiveList';
import { useMemberServices } from '../../../providers/contexts';

type RequestList = LiveListResult<MaintenanceRequest>;

/** Pages through `first` to its end before any row of `second` appears. */
function concatenateLists(first: RequestList, second: RequestList): RequestList {
  if (first.hasMore) {
    return first;
  }
  // A request that is reopened is briefly in both lists.
  const secondIds = new Set(second.rows.map(request => request.id));
  const rows = [...first.rows.filter(request => !secondIds.has(request.id)), ...second.rows];
  return {
    ...second,
    rows,
    status: second.isEmpty ? first.status : second.status,
    isEmpty: first.isEmpty && second.isEmpty,
    refresh: () => {
      first.refresh();
      second.refresh();
    },
  };
}

/** Open starts with the requests that are still broken: they are resolved, but need an answer. */
export function useRequestList(filter: RequestFilter): RequestList {
  const { maintenance } = useMemberServices();
  const isOpenFilter = filter.status === 'open';
  // For any other filter, both calls name one source and so share one listener.
  const leadingFilter: RequestFilter = isOpenFilter ? { ...filter, status: 'stillBroken' } : filter;
  const leadingList = useLiveList(maintenance.watchRequests(leadingFilter));
  const list = useLiveList(maintenance.watchRequests(filter));
  // Rows that arrive above those on screen would push the list's header out of view.
  const isLeadingListPending = !useIsOffline() && leadingList.status === 'loading';
  return isOpenFilter && !isLeadingListPending ? concatenateLists(leadingList, list) : leadingList;
}
