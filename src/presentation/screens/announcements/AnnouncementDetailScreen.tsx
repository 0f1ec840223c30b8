import { StyleSheet } from 'react-native';
import type { Announcement } from '../../../domain/announcement';
import { joinDetails } from '../../../domain/text';
import { formatDateTime } from '../../../domain/time';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Header } from '../../components/frame/Header';
import { Screen } from '../../components/frame/Screen';
import { ScrollContent } from '../../components/frame/ScrollContent';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { Column, Row } from '../../components/Stack';
import { DocumentFallback } from '../../components/states/DocumentFallback';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { useTimeContext } from '../../hooks/useTimeContext';
import { useViewedTarget } from '../../hooks/useViewedTarget';
import { useRouteParams } from '../../navigation/types';
import { useMemberServices } from '../../providers/contexts';
import { UrgentStrip } from './UrgentStrip';
import { useMarkAnnouncementRead } from './useAnnouncementReads';
import { useAudienceLabel } from './useAudienceLabel';

const TITLE = 'Announcement';

function AnnouncementDetail({ announcement }: { announcement: Announcement }) {
  const publishedAt = formatDateTime(announcement.createdAt, useTimeContext());
  const audienceLabel = useAudienceLabel()(announcement.towerIds);
  const isUrgent = announcement.urgency === 'urgent';
  useMarkAnnouncementRead(announcement.id);
  return (
    <Screen header={<Header title={TITLE} />}>
      <ScrollContent>
        <Card isFlush>
          {isUrgent && <UrgentStrip announcement={announcement} />}
          <Column gap="md" style={styles.content}>
            <Column gap="xs">
              <Text role="heading" variant="title" selectable>
                {announcement.title}
              </Text>
              <Text variant="caption" isSecondary>
                {joinDetails('Management', publishedAt)}
              </Text>
            </Column>
            <Row gap="sm" isWrapping>
              {announcement.pinned && <Badge label="Pinned" tone="info" icon="push-pin" />}
              <Badge label={audienceLabel} tone="neutral" icon="apartment" />
            </Row>
            <Text selectable>{announcement.body}</Text>
            <PhotoGrid uris={announcement.imageUrls} />
          </Column>
        </Card>
      </ScrollContent>
    </Screen>
  );
}

export function AnnouncementDetailScreen() {
  const { announcementId } = useRouteParams<'AnnouncementDetail'>();
  const { announcements } = useMemberServices();
  const document = useLiveDocument(announcements.watchAnnouncement(announcementId));
  useViewedTarget(announcementId);
  return document.row ? (
    <AnnouncementDetail announcement={document.row} />
  ) : (
    <DocumentFallback
      title={TITLE}
      document={document}
      unavailableMessage="The office has removed this announcement."
    />
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.lg } });
