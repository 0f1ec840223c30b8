import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Announcement } from '../../../domain/announcement';
import { buildExcerpt, joinDetails } from '../../../domain/text';
import { formatAge } from '../../../domain/time';
import { Card } from '../../components/Card';
import { Photo } from '../../components/photos/Photo';
import { SectionTitle } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { UnreadDot } from '../../components/UnreadDot';
import { SPACING } from '../../constants/layout';
import { useTimeContext } from '../../hooks/useTimeContext';
import { getAlertStatusLabel, UrgentStrip } from './UrgentStrip';
import { useUnreadAnnouncements } from './useAnnouncementReads';
import { useAudienceLabel } from './useAudienceLabel';

interface AnnouncementCardProps {
  announcement: Announcement;
  /** Set on the first card of a section. */
  sectionTitle: string | null;
}

export const AnnouncementCard = memo(function AnnouncementCardView(props: AnnouncementCardProps) {
  const { announcement, sectionTitle } = props;
  const { id, title, body, towerIds } = announcement;
  const { navigate } = useNavigation();
  const age = formatAge(announcement.createdAt, useTimeContext());
  const audienceLabel = useAudienceLabel()(towerIds);
  const isUnread = useUnreadAnnouncements([announcement]).length > 0;
  const isUrgent = announcement.urgency === 'urgent';
  const [coverUrl] = announcement.imageUrls;
  return (
    <Column gap="sm">
      {sectionTitle && <SectionTitle>{sectionTitle}</SectionTitle>}
      <Card
        isFlush
        label={joinDetails(
          isUnread && 'Unread',
          isUrgent && getAlertStatusLabel(announcement),
          title,
          age,
        )}
        onPress={() => navigate('AnnouncementDetail', { announcementId: id })}
      >
        {isUrgent && <UrgentStrip announcement={announcement} />}
        {coverUrl && <Photo uri={coverUrl} style={styles.cover} />}
        <Column gap="xs" style={styles.content}>
          <Row gap="sm">
            <Text variant="subheading" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            {isUnread && <UnreadDot />}
          </Row>
          <Text isSecondary numberOfLines={2}>
            {buildExcerpt(announcement.resolutionNote ?? body, 200)}
          </Text>
          {!isUrgent && (
            <Text variant="caption" isSecondary style={styles.byline}>
              {joinDetails('Management', towerIds.length > 0 && audienceLabel, age)}
            </Text>
          )}
        </Column>
      </Card>
    </Column>
  );
});

const styles = StyleSheet.create({
  cover: { aspectRatio: 2.4 },
  content: { padding: SPACING.lg },
  title: { flex: 1 },
  byline: { marginTop: SPACING.xs },
});
