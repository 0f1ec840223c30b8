import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Announcement } from '../../../domain/announcement';
import { hasReader, type UnreadUnit } from '../../../domain/announcementReach';
import { formatUnit } from '../../../domain/membership';
import { formatCount, joinDetails } from '../../../domain/text';
import { Card } from '../../components/Card';
import { Header } from '../../components/frame/Header';
import { Screen } from '../../components/frame/Screen';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Stack';
import { LiveList } from '../../components/states/LiveList';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { useTowerName } from '../../hooks/useAccount';
import { useCallPhone } from '../../hooks/useCallPhone';
import { useLiveList } from '../../hooks/useLiveList';
import { useColors } from '../../hooks/useTheme';
import { useRouteParams } from '../../navigation/types';
import { useMemberServices } from '../../providers/contexts';
import { AnnouncementLoader } from './AnnouncementLoader';

const TITLE = 'Not read yet';

const UnitCard = memo(function UnitCardView({ unit }: { unit: UnreadUnit }) {
  const colors = useColors();
  const callPhone = useCallPhone();
  const contact = unit.unreadMembers.find(member => member.phone);
  const phone = contact?.phone;
  const tone = hasReader(unit) ? 'neutral' : 'warning';
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile icon="door-front" tone={tone} />
        <Column isFlexible>
          <Text variant="bodyStrong">{formatUnit(unit.unit)}</Text>
          <Text variant="caption" isSecondary>
            {unit.unreadMembers.map(member => member.displayName).join(', ')}
          </Text>
          <Text variant="captionStrong" color={colors.tones[tone].text}>
            {hasReader(unit) ? 'Someone else here has read it' : 'Nobody here has read it'}
          </Text>
        </Column>
        {phone ? (
          <IconButton
            icon="phone"
            label={`Call ${contact.displayName}`}
            color={colors.primary}
            onPress={() => callPhone(phone)}
          />
        ) : null}
      </Row>
    </Card>
  );
});

function UnreadUnits({ announcement, towerId }: { announcement: Announcement; towerId: string }) {
  const { announcements } = useMemberServices();
  const list = useLiveList(announcements.watchUnreadUnits(announcement, towerId));
  const towerName = useTowerName()(towerId);
  // The cache holds only the first rows, so it cannot show that everyone has read the alert.
  const hasMore = list.hasMore || !list.isLive;
  const isCounted = !hasMore && !list.isEmpty;
  const subtitle = joinDetails(towerName, isCounted && formatCount(list.rows.length, 'unit'));
  return (
    <Screen header={<Header title={TITLE} subtitle={subtitle} />}>
      <LiveList
        list={{ ...list, hasMore }}
        empty={{
          icon: 'done-all',
          tone: 'success',
          title: 'Everyone has read it',
          message: `Every resident of ${towerName} who uses the app has opened this alert.`,
        }}
        renderRow={unit => <UnitCard unit={unit} />}
      />
    </Screen>
  );
}

export function UnreadUnitsScreen() {
  const { announcementId, towerId } = useRouteParams<'UnreadUnits'>();
  return (
    <AnnouncementLoader
      announcementId={announcementId}
      title={TITLE}
      renderScreen={announcement => <UnreadUnits announcement={announcement} towerId={towerId} />}
    />
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.md } });
