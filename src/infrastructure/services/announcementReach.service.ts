import { getCountFromServer, query, where, type Query } from 'firebase/firestore';
import { defineCollection } from '../../data/collection';
import { memberships } from '../../data/collections/accounts';
import { announcementReads } from '../../data/collections/announcements';
import { pollServer } from '../../data/live/pollServer';
import type { Announcement } from '../../domain/announcement';
import { reachSchema, type Reach, type TowerReach } from '../../domain/announcementReach';
import type { DocumentSource } from '../../domain/interfaces/LiveSource';
import type { MemberDependencies } from '../dependencies';

const REACH_POLL_INTERVAL_MS = 15_000;

// These rows are computed on the device and stored only in its cache.
const reaches = defineCollection('announcementReaches', reachSchema);

async function countDocuments(countedQuery: Query): Promise<number> {
  return (await getCountFromServer(countedQuery)).data().count;
}

export function createAnnouncementReachService({ client, complexId }: MemberDependencies) {
  async function fetchTowerReach(
    { id, authorId }: Announcement,
    towerId: string,
  ): Promise<TowerReach> {
    const inAudience = [
      where('complexId', '==', complexId),
      where('towerId', '==', towerId),
      where('userId', '!=', authorId),
    ];
    const members = query(memberships.getReference(client), where('status', '==', 'approved'));
    const reads = query(announcementReads.getReference(client), where('announcementId', '==', id));
    const [audienceCount, readCount] = await Promise.all([
      countDocuments(query(members, ...inAudience)),
      countDocuments(query(reads, ...inAudience)),
    ]);
    // The reads of a member who has just left remain until the server's trigger has run.
    return { towerId, audienceCount, readCount: Math.min(readCount, audienceCount) };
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
  };
}
