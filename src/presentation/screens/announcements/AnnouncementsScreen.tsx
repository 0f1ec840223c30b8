import { useNavigation } from '@react-navigation/native';
import type { Announcement } from '../../../domain/announcement';
import { LiveList } from '../../components/states/LiveList';
import { useMember } from '../../hooks/useAccount';
import { useFloatingAction } from '../../hooks/useFloatingAction';
import { useLiveList } from '../../hooks/useLiveList';
import { TabScreen } from '../../navigation/TabScreen';
import { useMemberServices } from '../../providers/contexts';
import { AnnouncementCard } from './AnnouncementCard';

function getSectionTitle(announcement: Announcement, previous?: Announcement): string | null {
  if (announcement.pinned === previous?.pinned) {
    return null;
  }
  return announcement.pinned ? 'Pinned' : 'Latest';
}

export function AnnouncementsScreen() {
  const { navigate } = useNavigation();
  const { isManager } = useMember();
  const list = useLiveList(useMemberServices().announcements.watchAnnouncements());
  const createAction = isManager
    ? { label: 'New announcement', onPress: () => navigate('AnnouncementForm') }
    : undefined;

  return (
    <TabScreen floatingAction={useFloatingAction(list, createAction)}>
      <LiveList
        list={list}
        empty={{
          icon: 'campaign',
          title: 'No announcements yet',
          message: isManager
            ? 'Tell residents what is happening in the building.'
            : 'News and alerts from the office will appear here.',
          action: createAction && { ...createAction, icon: 'add' },
        }}
        renderRow={(announcement, index) => (
          <AnnouncementCard
            announcement={announcement}
            sectionTitle={getSectionTitle(announcement, list.rows[index - 1])}
          />
        )}
      />
    </TabScreen>
  );
}
