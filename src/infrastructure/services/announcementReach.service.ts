import {
  getCountFromServer,
  getDocsFromServer,
  query,
  where,
  type Query,
} from 'firebase/firestore';
import { defineCollection } from '../../data/collection';
import { memberships } from '../../data/collections/accounts';
import { announcementReads } from '../../data/collections/announcements';
import { pollServer } from '../../data/live/pollServer';
import type { Announcement } from '../../domain/announcement';
import {
  findUnreadUnits,
  reachSchema,
  unreadUnitSchema,
  type Reach,
  type TowerReach,
  type UnreadUnit,
} from '../../domain/announcementReach';
import type { DocumentSource, ListSource } from '../../domain/interfaces/LiveSource';
import type { MemberDependencies } from '../dependencies';

const REACH_POLL_INTERVAL_MS = 15_000;

// These rows are computed on the device and stored only in its cache.
const reaches = defineCollection('announcementReaches', reachSchema);
const unreadUnits = defineCollection('unreadUnits', unreadUnitSchema);

async function countDocuments(countedQuery: Query): Promise<number> {
  return (await getCountFromServer(countedQuery)).data().count;
}

export function createAnnouncementReachService({ client, complexId }: MemberDependencies) {
  function buildTowerQueries({ id, authorId }: Announcement, towerId: string) {
    const inAudience = [
      where('complexId', '==', complexId),
      where('towerId', '==', towerId),
      where('userId', '!=', authorId),
    ];
    return {
      members: query(
        memberships.getReference(client),
        where('status', '==', 'approved'),
        ...inAudience,
      ),
      reads: query(
        announcementReads.getReference(client),
        where('announcementId', '==', id),
        ...inAudience,
      ),
    };
  }

  async function fetchTowerReach(announcement: Announcement, towerId: string): Promise<TowerReach> {
    const { members, reads } = buildTowerQueries(announcement, towerId);
    const [audienceCount, readCount] = await Promise.all([
      countDocuments(members),
      countDocuments(reads),
    ]);
    // The reads of a member who has just left remain until the server's trigger has run.
    return { towerId, audienceCount, readCount: Math.min(readCount, audienceCount) };
  }

  async function fetchUnreadUnits(
    announcement: Announcement,
    towerId: string,
  ): Promise<UnreadUnit[]> {
    const queries = buildTowerQueries(announcement, towerId);
    const [members, reads] = await Promise.all([
      getDocsFromServer(queries.members),
      getDocsFromServer(queries.reads),
    ]);
    return findUnreadUnits(
      members.docs.flatMap(document => memberships.parseSnapshot(document) ?? []),
      new Set(reads.docs.map(document => document.get('userId'))),
    );
  }

  return {
    watchReach(announcement: Announcement, towerIds: string[]): DocumentSource<Reach> {
      const fetchReach = async () => ({
        towers: await Promise.all(towerIds.map(towerId => fetchTowerReach(announcement, towerId))),
      });
      return {
        key: `${reaches.name}/${announcement.id}?${towerIds.join()}`,
        id: announcement.id,
        collectionName: reaches.name,
        parseRow: reaches.parseRow,
        subscribe: observer => pollServer(fetchReach, observer, REACH_POLL_INTERVAL_MS),
      };
    },

    /** Reads every member of the tower, so it loads again only when the list is refreshed. */
    watchUnreadUnits(announcement: Announcement, towerId: string): ListSource<UnreadUnit> {
      const fetchList = async () => ({
        rows: await fetchUnreadUnits(announcement, towerId),
        hasMore: false,
      });
      return {
        key: `${unreadUnits.name}?${announcement.id},${towerId}`,
        collectionName: unreadUnits.name,
        pageSize: Infinity,
        parseRow: unreadUnits.parseRow,
        subscribe: observer => ({
          unsubscribe: pollServer(fetchList, observer),
          loadMore: () => {},
        }),
      };
    },
  };
}
