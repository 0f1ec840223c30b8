import { useEffect } from 'react';
import { useStore } from 'zustand';
import { hasRead, isCoveredByReads, type Announcement } from '../../../domain/announcement';
import { useLiveList } from '../../hooks/useLiveList';
import { useMemberSession } from '../../providers/contexts';

/** Filters at most one page of `announcements`. None is unread until its read state has loaded. */
export function useUnreadAnnouncements(announcements: Announcement[]): Announcement[] {
  const { services, member, activity } = useMemberSession();
  const openedIds = useStore(activity, state => state.openedAnnouncementIds);
  const recentSource = services.announcements.watchRecentReads();
  const recentReads = useLiveList(recentSource);
  const candidates = announcements.filter(
    ({ id, authorId }) =>
      recentReads.status === 'ready' &&
      authorId !== member.userId &&
      !openedIds.includes(id) &&
      !hasRead(recentReads.rows, id),
  );
  const olderIds = candidates.filter(row => !isCoveredByReads(row, recentReads)).map(row => row.id);
  // A hook cannot be skipped, and the recent reads are already subscribed.
  const olderReads = useLiveList(
    olderIds.length > 0 ? services.announcements.watchReads(olderIds) : recentSource,
  );
  return candidates.filter(
    ({ id }) =>
      !olderIds.includes(id) || (olderReads.status === 'ready' && !hasRead(olderReads.rows, id)),
  );
}

export function useMarkAnnouncementRead(announcementId: string): void {
  const { services, activity } = useMemberSession();
  const reads = useLiveList(services.announcements.watchRecentReads());
  const isRecorded = hasRead(reads.rows, announcementId);

  useEffect(() => {
    const { openedAnnouncementIds } = activity.getState();
    if (!isRecorded && !openedAnnouncementIds.includes(announcementId)) {
      activity.setState({ openedAnnouncementIds: [...openedAnnouncementIds, announcementId] });
      // Offline, Firestore keeps the write and sends it on reconnecting.
      services.announcements.markRead(announcementId).catch(() => {});
    }
  }, [services, activity, announcementId, isRecorded]);
}
