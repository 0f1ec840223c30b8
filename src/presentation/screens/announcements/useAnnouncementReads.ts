import { useEffect } from 'react';
import { useStore } from 'zustand';
import { isUnread, type Announcement } from '../../../domain/announcement';
import { useLiveList } from '../../hooks/useLiveList';
import { useMemberSession } from '../../providers/contexts';

/** Returns a test that reports nothing as unread until the member's reads have loaded. */
export function useIsUnread(): (announcement: Announcement) => boolean {
  const { services, member, activity } = useMemberSession();
  const reads = useLiveList(services.announcements.watchRecentReads());
  const openedIds = useStore(activity, state => state.openedAnnouncementIds);
  return announcement =>
    reads.status === 'ready' &&
    !openedIds.includes(announcement.id) &&
    isUnread(announcement, member, reads.rows);
}

export function useMarkAnnouncementRead(announcementId: string): void {
  const { services, activity } = useMemberSession();
  const reads = useLiveList(services.announcements.watchRecentReads());
  const isRecorded = reads.rows.some(read => read.announcementId === announcementId);

  useEffect(() => {
    const { openedAnnouncementIds } = activity.getState();
    if (!isRecorded && !openedAnnouncementIds.includes(announcementId)) {
      activity.setState({ openedAnnouncementIds: [...openedAnnouncementIds, announcementId] });
      // Offline, Firestore keeps the write and sends it on reconnecting.
      services.announcements.markRead(announcementId).catch(() => {});
    }
  }, [services, activity, announcementId, isRecorded]);
}
