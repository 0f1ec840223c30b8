import { useNavigation } from '@react-navigation/native';
import { Header } from '../../components/frame/Header';
import { Screen } from '../../components/frame/Screen';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { LiveList } from '../../components/states/LiveList';
import { useLiveList } from '../../hooks/useLiveList';
import { useRequest } from '../../hooks/useRequest';
import { useMemberServices, useServices } from '../../providers/contexts';
import { NotificationCard } from './NotificationCard';
import { usePushPermission } from './usePushPermission';

export function NotificationsScreen() {
  const { navigate } = useNavigation();
  const { device } = useServices();
  const { notifications } = useMemberServices();
  const list = useLiveList(notifications.watchNotifications());
  const hasUnread = useLiveList(notifications.watchUnread()).rows.length > 0;
  const { runRequest } = useRequest();

  const markAllButton = hasUnread && (
    <IconButton
      icon="done-all"
      label="Mark all as read"
      onPress={() => runRequest(notifications.markAllRead)}
    />
  );
  const permissionNotice = usePushPermission() === 'denied' && (
    <Notice
      tone="warning"
      icon="notifications-off"
      message="Notifications are off for Towerhall, so you could miss an urgent alert. Everything still appears here."
      action={{ label: 'Open Settings', onPress: device.openSettings }}
    />
  );
  return (
    <Screen header={<Header title="Notifications" trailing={markAllButton} />}>
      <LiveList
        list={list}
        header={permissionNotice}
        empty={{
          icon: 'notifications-none',
          title: "You're all caught up",
          message: 'Mentions, replies, messages and updates will appear here.',
          action: { label: 'Choose what notifies you', onPress: () => navigate('Profile') },
        }}
        renderRow={notification => <NotificationCard notification={notification} />}
      />
    </Screen>
  );
}
