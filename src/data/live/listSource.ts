import {
  endAt,
  limit,
  onSnapshot,
  query,
  startAfter,
  type Query,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
} from 'firebase/firestore';
import type {
  ListSource,
  ListSubscription,
  ListValue,
  LiveObserver,
} from '../../domain/interfaces/LiveSource';
import type { Unsubscribe } from '../../domain/interfaces/Unsubscribe';
import type { Collection } from '../collection';

const DEFAULT_PAGE_SIZE = 20;

interface ListOptions<Row> {
  collection: Collection<Row>;
  /** Distinguishes this query from the collection's others, so it includes every filter value. */
  key: string;
  /** Ordered, and without a limit. */
  query: Query;
  pageSize?: number;
  /** Keeps the rows that newer ones push past the limit. They stop following the server. */
  keepsDisplacedRows?: boolean;
}

interface Page<Row> {
  /** The page's query with its start cursor. */
  query: Query;
  rows: Row[];
  /** The last document, if the page is full and so may have a successor. */
  endCursor: QueryDocumentSnapshot | null;
  isLoaded: boolean;
  isConnected: boolean;
  unsubscribe: Unsubscribe;
}

function findEndCursor(snapshot: QuerySnapshot, rowLimit: number): QueryDocumentSnapshot | null {
  if (snapshot.size < rowLimit) {
    return null;
  }
  // A cursor cannot hold a server timestamp that is still pending.
  return snapshot.docs.filter(document => !document.metadata.hasPendingWrites).at(-1) ?? null;
}

/** Returns the `rows` after `endCursor`, and none if it is not among them, which would leave a gap. */
function getRowsAfter<Row extends { id: string }>({ rows, endCursor }: Page<Row>): Row[] {
  const cursorIndex = rows.findIndex(row => row.id === endCursor?.id);
  return cursorIndex === -1 ? [] : rows.slice(cursorIndex + 1);
}

/**
 * Keeps one listener per page. Only the last page has a limit: the others are bounded by cursors,
 * so adding or removing a row changes the size of its page and never opens a gap between pages.
 */
function subscribeToPages<Row extends { id: string }>(
  { collection, query: listQuery, keepsDisplacedRows }: ListOptions<Row>,
  pageSize: number,
  minRowCount: number,
  observer: LiveObserver<ListValue<Row>>,
): ListSubscription {
  const pages: Page<Row>[] = [];

  function emitRows(): void {
    if (!pages.every(page => page.isConnected)) {
      observer.onDisconnect();
    } else if (pages.every(page => page.isLoaded)) {
      // A row that moves between pages is briefly in both.
      const rowsById = new Map(pages.flatMap(page => page.rows).map(row => [row.id, row]));
      observer.onValue({ rows: [...rowsById.values()], hasMore: !!pages.at(-1)?.endCursor });
    }
  }

  function listenToPage(page: Page<Row>, boundedQuery: Query, rowLimit: number): Unsubscribe {
    const parsedRows = new Map<string, Row | null>();
    function handleSnapshot(snapshot: QuerySnapshot): void {
      for (const { type, doc } of snapshot.docChanges()) {
        parsedRows.set(doc.id, type === 'removed' ? null : collection.parseSnapshot(doc));
      }
      // Offline, Firestore emits whatever subset of the result it has in memory.
      page.isConnected = !snapshot.metadata.fromCache;
      if (page.isConnected) {
        page.isLoaded = true;
        page.endCursor = findEndCursor(snapshot, rowLimit);
        const rows = snapshot.docs.flatMap(document => parsedRows.get(document.id) ?? []);
        page.rows = keepsDisplacedRows ? [...rows, ...getRowsAfter(page)] : rows;
      }
      emitRows();
    }
    const options = { includeMetadataChanges: true };
    return onSnapshot(boundedQuery, options, handleSnapshot, observer.onError);
  }

  function appendPage(pageQuery: Query, rowLimit: number): void {
    const page: Page<Row> = {
      query: pageQuery,
      rows: [],
      endCursor: null,
      isLoaded: false,
      isConnected: true,
      unsubscribe: () => {},
    };
    page.unsubscribe = listenToPage(page, query(pageQuery, limit(rowLimit)), rowLimit);
    pages.push(page);
  }

  function loadMore(): void {
    const lastPage = pages.at(-1);
    const cursor = lastPage?.endCursor;
    if (!lastPage || !cursor) {
      return;
    }
    lastPage.unsubscribe();
    lastPage.unsubscribe = listenToPage(lastPage, query(lastPage.query, endAt(cursor)), Infinity);
    appendPage(query(listQuery, startAfter(cursor)), getRowsAfter(lastPage).length + pageSize);
  }

  appendPage(listQuery, Math.max(pageSize, minRowCount));
  return { loadMore, unsubscribe: () => pages.forEach(page => page.unsubscribe()) };
}

export function createListSource<Row extends { id: string }>(
  options: ListOptions<Row>,
): ListSource<Row> {
  const { collection, key, pageSize = DEFAULT_PAGE_SIZE } = options;
  return {
    key: `${collection.name}?${key}`,
    collectionName: collection.name,
    pageSize,
    parseRow: collection.parseRow,
    subscribe: (observer, minRowCount) =>
      subscribeToPages(options, pageSize, minRowCount, observer),
  };
}
