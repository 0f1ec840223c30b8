import { useNavigation } from '@react-navigation/native';
import type { Announcement } from '../../../domain/announcement';
import { IconButton } from '../../components/IconButton';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { useRequest } from '../../hooks/useRequest';
import { useToast } from '../../hooks/useToast';
import { useMemberServices } from '../../providers/contexts';
import { useSheet } from '../../providers/SheetProvider';

export function AnnouncementOptionsButton({ announcement }: { announcement: Announcement }) {
  const { id, pinned } = announcement;
  const { navigate } = useNavigation();
  const leaveScreen = useLeaveScreen();
  const { announcements } = useMemberServices();
  const { showActions, confirmAction } = useSheet();
  const showToast = useToast();
  const { runRequest, isRunning } = useRequest();

  async function togglePin(): Promise<void> {
    await announcements.setPinned(id, !pinned);
    showToast(pinned ? 'Announcement unpinned' : 'Announcement pinned');
  }

  function confirmDeletion(): void {
    confirmAction({
      title: 'Delete this announcement?',
      message:
        "It disappears for everyone, with its notifications and the record of who read it. This can't be undone.",
      confirmLabel: 'Delete announcement',
      isDestructive: true,
      onConfirm: async () => {
        await announcements.deleteAnnouncement(id);
        showToast('Announcement deleted');
        leaveScreen();
      },
    });
  }

  function showOptions(): void {
    showActions(announcement.title, [
      {
        label: 'Make a correction',
        icon: 'edit',
        onPress: () => navigate('AnnouncementCorrection', { announcementId: id }),
      },
      {
        label: pinned ? 'Unpin' : 'Pin to the top',
        icon: 'push-pin',
        onPress: () => runRequest(togglePin),
      },
      { label: 'Delete', icon: 'delete-outline', isDestructive: true, onPress: confirmDeletion },
    ]);
  }

  return (
    <IconButton
      icon="more-horiz"
      label="Announcement options"
      isDisabled={isRunning}
      onPress={showOptions}
    />
  );
}
