import isEqual from 'react-fast-compare';
import type { StorageBucket } from '../../../data/storage/storageBucket';
import type { DocumentSource, ListSource, ListValue } from '../../../domain/interfaces/LiveSource';
import type { ConnectionStore } from '../connection.store';
import { createLiveQuery, type LiveQuery } from './liveQuery';

const MAX_QUERY_COUNT = 100;
const SAVED_AT_KEY = 'savedAt';

export interface Identified {
  id: string;
}

/** Shares one cached, live query per source key among all the components that ask for it. */
export interface LiveRegistry {
  getList<Row extends Identified>(source: ListSource<Row>): LiveQuery<ListValue<Row>>;
  getDocument<Row>(source: DocumentSource<Row>): LiveQuery<Row | null>;
  dispose(): void;
}

interface RegistryOptions {
  cache: StorageBucket;
  connection: ConnectionStore;
  getNow(): number;
}

interface RegistryEntry {
  query: LiveQuery<unknown>;
  findRow(collectionName: string, id: string): unknown;
}

function mergeList<Row extends Identified>(
  current: ListValue<Row> | undefined,
  next: ListValue<Row>,
): ListValue<Row> {
  const currentRows = new Map(current?.rows.map(row => [row.id, row]));
  const rows = next.rows.map(row => mergeRow(currentRows.get(row.id), row));
  return mergeRow(current, { ...next, rows });
}

function mergeRow<Row>(current: Row | undefined, next: Row): Row {
  return current !== undefined && isEqual(current, next) ? current : next;
}

export function createLiveRegistry({ cache, connection, getNow }: RegistryOptions): LiveRegistry {
  const entries = new Map<string, RegistryEntry>();
  const { recordSavedAt } = connection.getState();
  const lastSavedAt = cache.read(SAVED_AT_KEY);
  if (typeof lastSavedAt === 'number') {
    recordSavedAt(lastSavedAt);
  }

  function writeCache(key: string, value: unknown): void {
    if (value === undefined) {
      cache.remove(key);
      return;
    }
    const savedAt = getNow();
    recordSavedAt(savedAt);
    cache.write(key, value);
    cache.write(SAVED_AT_KEY, savedAt);
  }

  function addEntry(key: string, entry: RegistryEntry): void {
    for (const [oldKey, { query }] of entries) {
      if (entries.size >= MAX_QUERY_COUNT && !query.isActive()) {
        entries.delete(oldKey);
      }
    }
    entries.set(key, entry);
  }

  function createList<Row extends Identified>(source: ListSource<Row>): RegistryEntry {
    const cachedRows = cache.read(source.key);
    const query = createLiveQuery<ListValue<Row>>({
      connection,
      initialValue: Array.isArray(cachedRows)
        ? { rows: cachedRows.flatMap(row => source.parseRow(row) ?? []), hasMore: false }
        : undefined,
      openSubscription: (observer, current) =>
        source.subscribe(observer, current?.rows.length ?? 0),
      mergeValue: mergeList,
      saveValue: value => writeCache(source.key, value?.rows.slice(0, source.pageSize)),
    });
    return {
      query,
      findRow: (collectionName, id) =>
        collectionName === source.collectionName && query.isActive()
          ? query.getState().value?.rows.find(row => row.id === id)
          : undefined,
    };
  }

  function findRowInLists<Row>(source: DocumentSource<Row>): Row | undefined {
    for (const entry of entries.values()) {
      const row = entry.findRow(source.collectionName, source.id);
      if (row) {
        return row as Row;
      }
    }
    return undefined;
  }

  function readCachedRow<Row>(source: DocumentSource<Row>): Row | null | undefined {
    const cachedRow = cache.read(source.key);
    if (cachedRow === null || cachedRow === undefined) {
      return cachedRow;
    }
    return source.parseRow(cachedRow) ?? undefined;
  }

  function createDocument<Row>(source: DocumentSource<Row>): RegistryEntry {
    const query = createLiveQuery<Row | null>({
      connection,
      // Prefers the row in an open list, so that a detail screen opens without a skeleton.
      initialValue: findRowInLists(source) ?? readCachedRow(source),
      openSubscription: observer => ({ unsubscribe: source.subscribe(observer) }),
      mergeValue: mergeRow,
      saveValue: value => writeCache(source.key, value),
    });
    return { query, findRow: () => undefined };
  }

  function getQuery<Value>(key: string, createEntry: () => RegistryEntry): LiveQuery<Value> {
    let entry = entries.get(key);
    if (!entry) {
      entry = createEntry();
      addEntry(key, entry);
    }
    // A key belongs to one source, so it determines the value's type.
    return entry.query as LiveQuery<Value>;
  }

  function getDocument<Row>(source: DocumentSource<Row>): LiveQuery<Row | null> {
    const query = entries.get(source.key)?.query;
    if (query && !query.isActive()) {
      // An inactive query has stopped following the server, so an open list's row replaces it.
      const listRow = findRowInLists(source);
      if (listRow && listRow !== query.getState().value) {
        entries.delete(source.key);
      }
    }
    return getQuery(source.key, () => createDocument(source));
  }

  return {
    getList: source => getQuery(source.key, () => createList(source)),
    getDocument,
    dispose: () => entries.forEach(({ query }) => query.dispose()),
  };
}
