import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Avatar } from '../components/Avatar';
import { Screen, type ScreenProps } from '../components/frame/Screen';
import { IconButton } from '../components/IconButton';
import { Column, Row } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { GUTTER, SPACING } from '../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../constants/typography';
import { useComplex, useMember, useUser } from '../hooks/useAccount';
import { useLiveList } from '../hooks/useLiveList';
import { useMemberServices } from '../providers/contexts';
import { ManagementButton } from '../screens/admin/ManagementButton';
import { UrgentAlertBanner } from '../screens/announcements/UrgentAlertBanner';
import { ConversationsButton } from '../screens/conversations/ConversationsButton';
import { TABS } from './tabs';
import type { TabName } from './types';

/** Below this width, the largest title does not fit beside a manager's four buttons. */
const WIDE_HEADER_WIDTH = 400;

function TabHeader() {
  const { navigate } = useNavigation();
  const { title } = TABS[useRoute().name as TabName];
  const { isManager } = useMember();
  const unreadCount = useLiveList(useMemberServices().notifications.watchUnread()).rows.length;
  const isNarrow = useWindowDimensions().width < WIDE_HEADER_WIDTH && isManager;
  return (
    <Row style={styles.header}>
      <Column isFlexible>
        <Text
          variant="caption"
          isSecondary
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {useComplex().name}
        </Text>
        <Text
          role="heading"
          variant={isNarrow ? 'heading' : 'title'}
          numberOfLines={1}
          // The longest title already fills the space beside the buttons.
          allowFontScaling={false}
          adjustsFontSizeToFit
        >
          {title}
        </Text>
      </Column>
      {isManager && <ManagementButton />}
      <ConversationsButton />
      <IconButton
        icon="notifications-none"
        label="Notifications"
        count={unreadCount}
        onPress={() => navigate('Notifications')}
      />
      <Touchable label="Profile" onPress={() => navigate('Profile')} style={styles.avatar}>
        <Avatar name={useUser().displayName} size={34} isOwn />
      </Touchable>
    </Row>
  );
}

/** The frame of the five tabs. */
export function TabScreen({ children, ...props }: Omit<ScreenProps, 'header'>) {
  return (
    <Screen {...props} header={<TabHeader />}>
      <UrgentAlertBanner />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingLeft: GUTTER, paddingRight: SPACING.sm },
  avatar: { padding: 5 },
});
