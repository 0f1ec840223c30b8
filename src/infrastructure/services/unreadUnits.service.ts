import {
  endAt,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import { defineCollection } from '../../data/collection';
import { memberships } from '../../data/collections/accounts';
import { announcementReads } from '../../data/collections/announcements';
import { pollServer } from '../../data/live/pollServer';
import type { Announcement } from '../../domain/announcement';
import {
  findUnreadUnits,
  MEMBER_PAGE_SIZE,
  unreadUnitSchema,
  type UnreadUnit,
} from '../../domain/announcementReach';
import { splitIntoChunks } from '../../domain/arrays';
import type {
  ListSource,
  ListSubscription,
  ListValue,
  LiveObserver,
} from '../../domain/interfaces/LiveSource';
import type { Unsubscribe } from '../../domain/interfaces/Unsubscribe';
import type { Membership } from '../../domain/membership';
import { MAX_IN_FILTER_SIZE } from '../../domain/queryLimits';
import type { MemberDependencies } from '../dependencies';

// These rows are computed on the device and stored only in its cache.
const unreadUnits = defineCollection('unreadUnits', unreadUnitSchema);

/** The `residenceKey` that a page starts after. The empty string precedes every key. */
type Cursor = string;

interface Page<Row> {
  rows: Row[];
  nextCursor: Cursor | null;
}

function subscribeToPages(
  fetchPage: (cursor: Cursor) => Promise<Page<UnreadUnit>>,
  observer: LiveObserver<ListValue<UnreadUnit>>,
  minRowCount: number,
): ListSubscription {
  let rows: UnreadUnit[] = [];
  let cursor: Cursor | null = '';
  let cancelRequest: Unsubscribe = () => {};

  function appendPage(page: Page<UnreadUnit>): void {
    rows = [...rows, ...page.rows];
    cursor = page.nextCursor;
    if (cursor !== null && rows.length < minRowCount) {
      loadMore();
    } else {
      observer.onValue({ rows, hasMore: cursor !== null });
    }
  }

  function loadMore(): void {
    const startCursor = cursor;
    if (startCursor !== null) {
      cancelRequest = pollServer(() => fetchPage(startCursor), {
        ...observer,
        onValue: appendPage,
      });
    }
  }

  loadMore();
  return { loadMore, unsubscribe: () => cancelRequest() };
}

export function createUnreadUnitsService({ client, complexId }: MemberDependencies) {
  const inComplex = where('complexId', '==', complexId);

  /** Extends a full page to the end of its last unit, so that no unit spans two pages. */
  async function fetchMembers(towerId: string, cursor: Cursor): Promise<Page<Membership>> {
    const towerMembers = query(
      memberships.getReference(client),
      inComplex,
      where('status', '==', 'approved'),
      where('towerId', '==', towerId),
      orderBy('residenceKey'),
    );
    const { docs } = await getDocsFromServer(
      query(towerMembers, startAfter(cursor), limit(MEMBER_PAGE_SIZE)),
    );
    const lastMember = docs[MEMBER_PAGE_SIZE - 1];
    const nextCursor: Cursor | null = lastMember?.get('residenceKey') ?? null;
    const remainder =
      lastMember &&
      (await getDocsFromServer(query(towerMembers, startAfter(lastMember), endAt(nextCursor))));
    const documents = [...docs, ...(remainder?.docs ?? [])];
    return {
      rows: documents.flatMap(document => memberships.parseSnapshot(document) ?? []),
      nextCursor,
    };
  }

  async function fetchReaderIds(announcementId: string, userIds: string[]): Promise<Set<string>> {
    const reads = query(
      announcementReads.getReference(client),
      inComplex,
      where('announcementId', '==', announcementId),
    );
    const snapshots = await Promise.all(
      splitIntoChunks(userIds, MAX_IN_FILTER_SIZE).map(chunk =>
        getDocsFromServer(query(reads, where('userId', 'in', chunk))),
      ),
    );
    return new Set(snapshots.flatMap(({ docs }) => docs.map(read => read.get('userId'))));
  }

  return {
    /** Has no listener, so a unit that reads the announcement stays until the list is refreshed. */
    watchUnreadUnits({ id, authorId }: Announcement, towerId: string): ListSource<UnreadUnit> {
      async function fetchPage(cursor: Cursor): Promise<Page<UnreadUnit>> {
        const { rows, nextCursor } = await fetchMembers(towerId, cursor);
        const audience = rows.filter(member => member.userId !== authorId);
        const userIds = audience.map(member => member.userId);
        return { rows: findUnreadUnits(audience, await fetchReaderIds(id, userIds)), nextCursor };
      }

      return {
        key: `${unreadUnits.name}?${id},${towerId}`,
        collectionName: unreadUnits.name,
        pageSize: MEMBER_PAGE_SIZE,
        parseRow: unreadUnits.parseRow,
        subscribe: (observer, minRowCount) => subscribeToPages(fetchPage, observer, minRowCount),
      };
    },
  };
}
