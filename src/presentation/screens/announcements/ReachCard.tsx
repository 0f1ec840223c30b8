import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { isActiveAlert, isInAudience, type Announcement } from '../../../domain/announcement';
import { sumReach, type Reach, type TowerReach } from '../../../domain/announcementReach';
import { formatCount } from '../../../domain/text';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { SectionTitle } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import { CardSkeletons } from '../../components/states/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout';
import { useTowerName, useTowers } from '../../hooks/useAccount';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { useColors } from '../../hooks/useTheme';
import { useMemberServices } from '../../providers/contexts';
import { ReminderButton } from './ReminderButton';

function TowerRow({ announcement, tower }: { announcement: Announcement; tower: TowerReach }) {
  const { towerId, readCount, audienceCount } = tower;
  const { navigate } = useNavigation();
  const colors = useColors();
  const towerName = useTowerName()(towerId);
  const countLabel = `${readCount.toLocaleString('en-US')} of ${audienceCount.toLocaleString('en-US')}`;
  const label = `${towerName}: ${countLabel} read`;
  const barColor = readCount === audienceCount ? colors.tones.success.text : colors.primary;
  const content = (
    <Column isFlexible gap="xs">
      <Row gap="sm">
        <Text style={styles.towerName}>{towerName}</Text>
        <Text variant="captionStrong" isSecondary>
          {countLabel}
        </Text>
      </Row>
      <View style={[styles.track, { backgroundColor: colors.divider }]}>
        <View style={{ flex: readCount, backgroundColor: barColor }} />
        <View style={{ flex: audienceCount - readCount }} />
      </View>
    </Column>
  );
  if (announcement.urgency !== 'urgent') {
    return (
      <View accessible aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={label}
      accessibilityHint="Lists the units that have not read it"
      onPress={() => navigate('UnreadUnits', { announcementId: announcement.id, towerId })}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-right" color={colors.secondaryText} />
    </Touchable>
  );
}

function ReachSummary({ announcement, reach }: { announcement: Announcement; reach: Reach }) {
  const { readCount, audienceCount } = sumReach(reach);
  if (audienceCount === 0) {
    return <Notice tone="neutral" message="No residents have joined from these towers yet." />;
  }
  const unreadCount = audienceCount - readCount;
  return (
    <Card>
      <Column>
        <Text variant="display">{Math.floor((100 * readCount) / audienceCount)}%</Text>
        <Text isSecondary>
          Read by {readCount.toLocaleString('en-US')} of {formatCount(audienceCount, 'resident')}
        </Text>
      </Column>
      <Column gap="xs">
        {reach.towers
          .filter(tower => tower.audienceCount > 0)
          .map(tower => (
            <TowerRow key={tower.towerId} announcement={announcement} tower={tower} />
          ))}
      </Column>
      {isActiveAlert(announcement) && unreadCount > 0 && (
        <ReminderButton alert={announcement} unreadCount={unreadCount} />
      )}
    </Card>
  );
}

/** Shows a manager how much of the audience has read the announcement. */
export function ReachCard({ announcement }: { announcement: Announcement }) {
  const { announcements } = useMemberServices();
  const towerIds = useTowers()
    .map(tower => tower.id)
    .filter(towerId => isInAudience(announcement, towerId));
  const { row, status, refresh } = useLiveDocument(
    announcements.watchReach(announcement, towerIds),
  );
  return (
    <Column gap="sm">
      <SectionTitle>Who has read it</SectionTitle>
      {row && <ReachSummary announcement={announcement} reach={row} />}
      {status === 'loading' && <CardSkeletons count={1} />}
      {status === 'error' && (
        <Notice
          tone="neutral"
          message="The read counts didn't load."
          action={{ label: 'Try again', onPress: refresh }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  towerName: { flex: 1 },
  track: { height: 6, flexDirection: 'row', borderRadius: RADIUS.full, overflow: 'hidden' },
});
