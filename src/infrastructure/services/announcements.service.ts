import {
  and,
  getCountFromServer,
  or,
  orderBy,
  query,
  serverTimestamp,
  Timestamp,
  where,
  type QueryFilterConstraint,
} from 'firebase/firestore';
import { callFunction } from '../../data/callFunction';
import { memberships } from '../../data/collections/accounts';
import { announcementReads, announcements } from '../../data/collections/announcements';
import { createDocumentSource } from '../../data/live/documentSource';
import { createListSource } from '../../data/live/listSource';
import { withTimeout } from '../../data/timeout';
import { createDocument, queueDocument } from '../../data/writes';
import {
  RECENT_READ_COUNT,
  type Announcement,
  type AnnouncementInput,
  type AnnouncementRead,
  type CorrectionInput,
} from '../../domain/announcement';
import type { DocumentSource, ListSource } from '../../domain/interfaces/LiveSource';
import type { MemberDependencies } from '../dependencies';
import { createAnnouncementReachService } from './announcementReach.service';
import { createPhotosService } from './photos.service';
import { createUnreadUnitsService } from './unreadUnits.service';

export function createAnnouncementsService(dependencies: MemberDependencies) {
  const { client, complexId, member } = dependencies;
  const photos = createPhotosService(dependencies);
  const inComplex = where('complexId', '==', complexId);
  const inOwnTower: QueryFilterConstraint = or(
    where('towerIds', '==', []),
    where('towerIds', 'array-contains', member.towerId),
  );
  const ownReads = query(
    announcementReads.getReference(client),
    inComplex,
    where('userId', '==', member.userId),
  );
  // Built once, because every announcement card requests it on each render.
  const recentReads = createListSource({
    collection: announcementReads,
    key: 'recent',
    query: query(ownReads, orderBy('readAt', 'desc')),
    pageSize: RECENT_READ_COUNT,
  });

  return {
    ...createAnnouncementReachService(dependencies),
    ...createUnreadUnitsService(dependencies),

    watchAnnouncements(): ListSource<Announcement> {
      const filter = member.role === 'manager' ? and(inComplex) : and(inComplex, inOwnTower);
      return createListSource({
        collection: announcements,
        key: 'all',
        query: query(
          announcements.getReference(client),
          filter,
          orderBy('pinned', 'desc'),
          orderBy('createdAt', 'desc'),
        ),
      });
    },

    /** Urgent announcements for the member's tower since their approval. */
    watchAlerts(): ListSource<Announcement> {
      const sinceApproval = where('createdAt', '>=', Timestamp.fromMillis(member.approvedAt ?? 0));
      return createListSource({
        collection: announcements,
        key: 'alerts',
        query: query(
          announcements.getReference(client),
          and(inComplex, where('urgency', '==', 'urgent'), sinceApproval, inOwnTower),
          orderBy('createdAt', 'desc'),
        ),
      });
    },

    watchAnnouncement(announcementId: string): DocumentSource<Announcement> {
      return createDocumentSource(client, announcements, announcementId);
    },

    watchRecentReads(): ListSource<AnnouncementRead> {
      return recentReads;
    },

    /** The member's reads of `announcementIds`, which must fit in one page. */
    watchReads(announcementIds: string[]): ListSource<AnnouncementRead> {
      return createListSource({
        collection: announcementReads,
        key: announcementIds.join(),
        query: query(ownReads, where('announcementId', 'in', announcementIds)),
      });
    },

    markRead(announcementId: string): Promise<void> {
      const { userId, towerId } = member;
      return queueDocument(
        announcementReads.getDocumentReference(client, `${announcementId}_${userId}`),
        { complexId, announcementId, userId, towerId, readAt: serverTimestamp() },
      );
    },

    /** Counts the approved members of `towerIds`, other than the publishing manager. */
    async countAudience(towerIds: string[]): Promise<number> {
      const isEveryTower = towerIds.length === 0;
      const audience = query(
        memberships.getReference(client),
        inComplex,
        where('status', '==', 'approved'),
        ...(isEveryTower ? [] : [where('towerId', 'in', towerIds)]),
      );
      const { count } = (await withTimeout(getCountFromServer(audience))).data();
      return isEveryTower || towerIds.includes(member.towerId) ? count - 1 : count;
    },

    publishAnnouncement(id: string, { photoUris, ...fields }: AnnouncementInput): Promise<void> {
      const attachments = { kind: 'announcements', parentId: id, uris: photoUris } as const;
      return photos.saveWithPhotos(attachments, imageUrls =>
        createDocument(announcements.getDocumentReference(client, id), {
          ...fields,
          complexId,
          authorId: member.userId,
          imageUrls,
          createdAt: serverTimestamp(),
        }),
      );
    },

    correctAnnouncement(announcementId: string, input: CorrectionInput): Promise<void> {
      const { title, body, photoUris: uris } = input;
      const attachments = { kind: 'announcements', parentId: announcementId, uris } as const;
      return photos.saveWithPhotos(attachments, imageUrls =>
        callFunction(client, 'updateAnnouncement', {
          announcementId,
          correction: { title, body, imageUrls },
        }),
      );
    },

    setPinned(announcementId: string, pinned: boolean): Promise<void> {
      return callFunction(client, 'updateAnnouncement', { announcementId, pinned });
    },

    deleteAnnouncement(announcementId: string): Promise<void> {
      return callFunction(client, 'deleteAnnouncement', { announcementId });
    },

    sendAlertReminder(announcementId: string): Promise<void> {
      return callFunction(client, 'sendAlertReminder', { announcementId });
    },

    resolveAlert(announcementId: string, note: string): Promise<void> {
      return callFunction(client, 'resolveAlert', { announcementId, note });
    },
  };
}
