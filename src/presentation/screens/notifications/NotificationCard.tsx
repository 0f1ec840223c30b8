import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatNotificationTitle,
  isNeighborAction,
  type Notification,
} from '../../../domain/notification';
import { joinDetails } from '../../../domain/text';
import { formatAge } from '../../../domain/time';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { UnreadDot } from '../../components/UnreadDot';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { useResident } from '../../hooks/useResident';
import { useTimeContext } from '../../hooks/useTimeContext';
import { useMemberServices } from '../../providers/contexts';
import { NOTIFICATION_APPEARANCE } from './notificationAppearance';

export const NotificationCard = memo(function NotificationCardView(props: {
  notification: Notification;
}) {
  const { notification } = props;
  const { id, type, actorId, userId, text, read } = notification;
  const { notifications } = useMemberServices();
  const openTarget = useOpenTarget();
  // Only a neighbor's action shows a name; the member's own profile needs no request.
  const actor = useResident((isNeighborAction(type) && actorId) || userId);
  const title = formatNotificationTitle(notification, actor.displayName);
  const age = formatAge(notification.createdAt, useTimeContext());

  function openNotification(): void {
    if (!read) {
      // Offline, Firestore keeps the write and sends it on reconnecting.
      notifications.markRead([id]).catch(() => {});
    }
    openTarget(notification);
  }

  const label = joinDetails(!read && 'Unread', type === 'urgent' && 'Urgent', title, text, age);
  return (
    <Card label={label} onPress={openNotification}>
      <Row gap="md" align="flex-start">
        <IconTile {...NOTIFICATION_APPEARANCE[type]} size={40} />
        <Column isFlexible>
          <Text variant={read ? 'body' : 'bodyStrong'} numberOfLines={2}>
            {title}
          </Text>
          {text !== '' && (
            <Text isSecondary numberOfLines={2}>
              {text}
            </Text>
          )}
          <Text variant="caption" isSecondary>
            {age}
          </Text>
        </Column>
        {!read && (
          <View style={styles.dot}>
            <UnreadDot />
          </View>
        )}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ dot: { alignSelf: 'center' } });
