import notifee, {
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type { SystemNotifier } from '../../../domain/interfaces/Device';
import type { PermissionState, Push } from '../../../domain/interfaces/PushGateway';
import { toSystemNotification, NOTIFICATION_CHANNELS, parsePush } from './notificationPayload';

const PERMISSION_STATES: Record<AuthorizationStatus, PermissionState> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

export function createSystemNotifier(): SystemNotifier {
  const listeners = new Set<(push: Push) => void>();
  // The tap that launches the app can arrive both as an event and as the initial notification.
  const openedPushIds = new Set<string>();
  // The latest tap that arrived while no listener was subscribed.
  let pendingPush: Push | null = null;

  function flushPendingPush(): void {
    const push = pendingPush;
    if (push && listeners.size > 0) {
      pendingPush = null;
      listeners.forEach(listener => listener(push));
    }
  }

  function handleTap(notification: Notification | undefined): void {
    const push = parsePush(notification);
    if (push && !openedPushIds.has(push.id)) {
      openedPushIds.add(push.id);
      pendingPush = push;
      flushPendingPush();
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    }
  }

  // Order matters: subscribing to foreground events flushes the native queue to both handlers.
  notifee.onBackgroundEvent(async event => handleEvent(event));
  notifee.onForegroundEvent(handleEvent);

  return {
    getPermissionState: async () => toPermissionState(await notifee.getNotificationSettings()),
    requestPermission: async () => toPermissionState(await notifee.requestPermission()),

    async showNotification(push) {
      await notifee.createChannels(NOTIFICATION_CHANNELS);
      await notifee.displayNotification(toSystemNotification(push));
    },

    async clearNotifications() {
      pendingPush = null;
      await notifee.cancelDisplayedNotifications();
    },

    onOpen(listener) {
      listeners.add(listener);
      flushPendingPush();
      notifee
        .getInitialNotification()
        .then(initial => handleTap(initial?.notification))
        .catch(error => console.warn('Failed to open the initial notification', error));
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

function toPermissionState(settings: NotificationSettings): PermissionState {
  return PERMISSION_STATES[settings.authorizationStatus];
}
