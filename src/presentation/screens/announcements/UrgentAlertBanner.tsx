import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { isAlertFor } from '../../../domain/announcement';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { GUTTER, SPACING } from '../../constants/layout';
import { useLiveList } from '../../hooks/useLiveList';
import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import { useColors } from '../../hooks/useTheme';
import { useMemberSession } from '../../providers/contexts';
import { useUnreadAnnouncements } from './useAnnouncementReads';

/** Shows the newest unread urgent announcement until it is opened. */
export function UrgentAlertBanner() {
  const { navigate } = useNavigation();
  const { fill, text } = useColors().urgent;
  const { services, member } = useMemberSession();
  const { rows } = useLiveList(services.announcements.watchAlerts());
  const alerts = useUnreadAnnouncements(rows.filter(row => isAlertFor(row, member)));
  const [newest] = alerts;
  const label = newest && `Urgent alert: ${newest.title}`;
  useScreenReaderMessage(useIsFocused() ? label : null);

  if (!newest || !label) {
    return null;
  }
  return (
    <Touchable
      label={label}
      onPress={() => navigate('AnnouncementDetail', { announcementId: newest.id })}
      style={[styles.banner, { backgroundColor: fill }]}
    >
      <Icon name="warning" color={text} />
      <Column isFlexible>
        <Text variant="badge" color={text}>
          {alerts.length > 1 ? `Urgent alert · 1 of ${alerts.length}` : 'Urgent alert'}
        </Text>
        <Text variant="bodyStrong" color={text} numberOfLines={2}>
          {newest.title}
        </Text>
      </Column>
      <Icon name="chevron-right" color={text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
});
