import type { DocumentSource } from '../../domain/interfaces/LiveSource';
import { useMemberSession } from '../providers/contexts';
import type { LiveState } from '../store/live/liveQuery';
import { useLiveState } from './useLiveState';

export interface LiveDocumentResult<Row> {
  row: Row | null;
  /** `unavailable` means that the document is deleted, or hidden from this member. */
  status: 'loading' | 'ready' | 'unavailable' | 'error';
  refresh(): void;
}

function getStatus<Row>({
  value,
  status,
}: LiveState<Row | null>): LiveDocumentResult<Row>['status'] {
  if (value) {
    return 'ready';
  }
  if (value === null || status === 'denied') {
    return 'unavailable';
  }
  return status === 'failed' ? 'error' : 'loading';
}

/** Returns the cached row at once, then follows the server. `source` need not be memoized. */
export function useLiveDocument<Row>(source: DocumentSource<Row>): LiveDocumentResult<Row> {
  const query = useMemberSession().live.getDocument(source);
  const state = useLiveState(query);
  return { row: state.value ?? null, status: getStatus(state), refresh: query.refresh };
}
