import { StyleSheet } from 'react-native';
import { isActiveAlert, type Announcement } from '../../../domain/announcement';
import { joinDetails } from '../../../domain/text';
import { formatDateTime } from '../../../domain/time';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Header } from '../../components/frame/Header';
import { Screen } from '../../components/frame/Screen';
import { ScrollContent } from '../../components/frame/ScrollContent';
import { Notice } from '../../components/Notice';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { useMember } from '../../hooks/useAccount';
import { useTimeContext } from '../../hooks/useTimeContext';
import { useViewedTarget } from '../../hooks/useViewedTarget';
import { useRouteParams } from '../../navigation/types';
import { AnnouncementLoader } from './AnnouncementLoader';
import { AnnouncementOptionsButton } from './AnnouncementOptionsButton';
import { ReachCard } from './ReachCard';
import { ResolveAlertButton } from './ResolveAlertButton';
import { UrgentStrip } from './UrgentStrip';
import { useMarkAnnouncementRead } from './useAnnouncementReads';
import { useAudienceLabel } from './useAudienceLabel';

const TITLE = 'Announcement';

function AnnouncementDetail({ announcement }: { announcement: Announcement }) {
  const { createdAt, editedAt, pinned, resolutionNote } = announcement;
  const { isManager } = useMember();
  const time = useTimeContext();
  const audienceLabel = useAudienceLabel()(announcement.towerIds);
  const isUrgent = announcement.urgency === 'urgent';
  useMarkAnnouncementRead(announcement.id);
  return (
    <Screen
      header={
        <Header
          title={TITLE}
          trailing={isManager && <AnnouncementOptionsButton announcement={announcement} />}
        />
      }
      footer={
        isManager && isActiveAlert(announcement) && <ResolveAlertButton alert={announcement} />
      }
    >
      <ScrollContent>
        <Card isFlush>
          {isUrgent && <UrgentStrip announcement={announcement} />}
          <Column gap="md" style={styles.content}>
            <Column gap="xs">
              <Text role="heading" variant="title" selectable>
                {announcement.title}
              </Text>
              <Text variant="caption" isSecondary>
                {joinDetails('Management', formatDateTime(createdAt, time))}
              </Text>
              {editedAt ? (
                <Text variant="caption" isSecondary>
                  {joinDetails('Corrected', formatDateTime(editedAt, time))}
                </Text>
              ) : null}
            </Column>
            {(pinned || !isUrgent) && (
              <Row gap="sm" isWrapping>
                {pinned && <Badge label="Pinned" tone="info" icon="push-pin" />}
                {!isUrgent && <Badge label={audienceLabel} tone="neutral" icon="apartment" />}
              </Row>
            )}
            {resolutionNote ? <Notice tone="success" message={resolutionNote} /> : null}
            <Text selectable>{announcement.body}</Text>
            <PhotoGrid uris={announcement.imageUrls} />
          </Column>
        </Card>
        {isManager && <ReachCard announcement={announcement} />}
      </ScrollContent>
    </Screen>
  );
}

export function AnnouncementDetailScreen() {
  const { announcementId } = useRouteParams<'AnnouncementDetail'>();
  useViewedTarget(announcementId);
  return (
    <AnnouncementLoader
      announcementId={announcementId}
      title={TITLE}
      renderScreen={announcement => <AnnouncementDetail announcement={announcement} />}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.lg } });
