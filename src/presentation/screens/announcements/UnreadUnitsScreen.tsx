import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Announcement } from '../../../domain/announcement';
import { hasReader, type UnreadUnit } from '../../../domain/announcementReach';
import { formatCount, joinDetails } from '../../../domain/text';
import { Card } from '../../components/Card';
import { Header } from '../../components/frame/Header';
import { Screen } from '../../components/frame/Screen';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { SectionTitle } from '../../components/Section';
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

interface UnitCardProps {
  unit: UnreadUnit;
  /** Set on the first card of a section. */
  sectionTitle: string | null;
}

function getSectionTitle(unit: UnreadUnit, previous?: UnreadUnit): string | null {
  if (previous && hasReader(previous) === hasReader(unit)) {
    return null;
  }
  return hasReader(unit)
    ? 'Someone else in the unit has read it'
    : 'Nobody in the unit has read it';
}

const UnitCard = memo(function UnitCardView({ unit, sectionTitle }: UnitCardProps) {
  const colors = useColors();
  const callPhone = useCallPhone();
  const contact = unit.unreadMembers.find(member => member.phone);
  const phone = contact?.phone;
  return (
    <Column gap="sm">
      {sectionTitle && <SectionTitle>{sectionTitle}</SectionTitle>}
      <Card style={styles.card}>
        <Row gap="md">
          <IconTile icon="door-front" tone={hasReader(unit) ? 'neutral' : 'warning'} />
          <Column isFlexible>
            <Text variant="bodyStrong">Unit {unit.unit}</Text>
            <Text variant="caption" isSecondary>
              {unit.unreadMembers.map(member => member.displayName).join(', ')}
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
    </Column>
  );
});

function UnreadUnits({ announcement, towerId }: { announcement: Announcement; towerId: string }) {
  const { announcements } = useMemberServices();
  const list = useLiveList(announcements.watchUnreadUnits(announcement, towerId));
  const towerName = useTowerName()(towerId);
  const unitCount = list.rows.length;
  const subtitle = joinDetails(towerName, unitCount > 0 && formatCount(unitCount, 'unit'));
  return (
    <Screen header={<Header title={TITLE} subtitle={subtitle} />}>
      <LiveList
        list={list}
        empty={{
          icon: 'done-all',
          tone: 'success',
          title: 'Everyone has read it',
          message: `Every resident of ${towerName} who uses the app has opened this alert.`,
        }}
        renderRow={(unit, index) => (
          <UnitCard unit={unit} sectionTitle={getSectionTitle(unit, list.rows[index - 1])} />
        )}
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
