import { Platform } from 'react-native';
import {
  AndroidImportance,
  AndroidStyle,
  type AndroidChannel,
  type Notification,
} from 'react-native-notify-kit';
import type { Push } from '../../../domain/interfaces/PushGateway';

// Android freezes a channel's behavior at creation. To change it, increment the version in the id.
const ACTIVITY_CHANNEL: AndroidChannel = {
  id: 'activity-v1',
  name: 'News and activity',
  description: 'Announcements, messages, replies and repair updates',
  importance: AndroidImportance.DEFAULT,
  sound: 'default',
};

const URGENT_CHANNEL: AndroidChannel = {
  id: 'urgent-v1',
  name: 'Urgent alerts',
  description: 'Alerts from management that need your attention right away',
  importance: AndroidImportance.HIGH,
  sound: 'default',
  vibrationPattern: [100, 600, 200, 600],
};

export const NOTIFICATION_CHANNELS = [URGENT_CHANNEL, ACTIVITY_CHANNEL];

const ACCENT_COLORS = { normal: '#1E40AF', urgent: '#B91C1C' };

export function toSystemNotification(push: Push): Notification {
  const body = escapeText(push.text);
  return {
    // Both platforms replace a displayed notification that has the same id.
    id: push.collapseKey || push.id,
    title: escapeText(push.title),
    body,
    data: { push: JSON.stringify(push) },
    android: {
      channelId: push.isUrgent ? URGENT_CHANNEL.id : ACTIVITY_CHANNEL.id,
      // Android 7 has no channels and reads the importance from the notification.
      importance: push.isUrgent ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
      smallIcon: 'ic_notification',
      color: push.isUrgent ? ACCENT_COLORS.urgent : ACCENT_COLORS.normal,
      showTimestamp: true,
      pressAction: { id: 'default' },
      ...(body ? { style: { type: AndroidStyle.BIGTEXT, text: body } } : {}),
    },
    ios: {
      sound: 'default',
      interruptionLevel: push.isUrgent ? 'timeSensitive' : 'active',
    },
  };
}

/** Returns null for a notification that `toSystemNotification` did not build. */
export function parsePush(notification: Notification | undefined): Push | null {
  const json = notification?.data?.push;
  return typeof json === 'string' ? JSON.parse(json) : null;
}

/** The library renders the title and body as HTML on Android, and as plain text on iOS. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');
}
