import type { Unsubscribe } from './Unsubscribe';

export interface LiveObserver<Value> {
  /** Receives only values that the server confirmed. */
  onValue(value: Value): void;
  /** The server became unreachable. The subscription continues. */
  onDisconnect(): void;
  /** The subscription ended. */
  onError(error: unknown): void;
}

interface Source<Row> {
  /** Equal keys mean equal queries: they share one subscription and one cache entry. */
  key: string;
  collectionName: string;
  /** Validates a row from the cache. Returns null if it is malformed. */
  parseRow(value: unknown): Row | null;
}

export interface ListValue<Row> {
  rows: Row[];
  hasMore: boolean;
}

export interface ListSubscription {
  loadMore(): void;
  unsubscribe: Unsubscribe;
}

export interface ListSource<Row> extends Source<Row> {
  pageSize: number;
  /** The first value holds `minRowCount` rows if that many exist, so a resubscription has no gap. */
  subscribe(observer: LiveObserver<ListValue<Row>>, minRowCount: number): ListSubscription;
}

export interface DocumentSource<Row> extends Source<Row> {
  id: string;
  /** The value is null when the document does not exist. */
  subscribe(observer: LiveObserver<Row | null>): Unsubscribe;
}
