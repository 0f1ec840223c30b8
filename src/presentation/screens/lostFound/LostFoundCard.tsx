import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { LostFoundItem } from '../../../domain/lostFound';
import { joinDetails } from '../../../domain/text';
import { formatCalendarDate } from '../../../domain/time';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Photo } from '../../components/photos/Photo';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { useTimeContext } from '../../hooks/useTimeContext';
import { getHiddenBadge } from '../marketplace/item/getHiddenBadge';
import { getItemBadge } from './lostFoundDisplay';

const THUMBNAIL_SIZE = 88;

interface LostFoundCardProps {
  item: LostFoundItem;
  hasStatusBadge: boolean;
}

function Thumbnail({ uri }: { uri: string | undefined }) {
  const { fill, text } = useColors().tones.neutral;
  if (uri) {
    return <Photo uri={uri} size="thumbnail" style={styles.thumbnail} />;
  }
  return (
    <Column align="center" justify="center" style={[styles.thumbnail, { backgroundColor: fill }]}>
      <Icon name="manage-search" size={32} color={text} />
    </Column>
  );
}

function DetailLine({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="xs" style={styles.shrinking}>
      <Icon name={icon} size={16} isInline color={useColors().secondaryText} />
      <Text variant="caption" isSecondary numberOfLines={1} style={styles.shrinking}>
        {text}
      </Text>
    </Row>
  );
}

export const LostFoundCard = memo(function LostFoundCardView(props: LostFoundCardProps) {
  const { item, hasStatusBadge } = props;
  const { navigate } = useNavigation();
  const date = formatCalendarDate(item.date, useTimeContext());
  const badge = hasStatusBadge && (getHiddenBadge(item) ?? getItemBadge(item));
  return (
    <Card
      label={joinDetails(item.title, badge && badge.label, item.locationText, date)}
      onPress={() => navigate('LostFoundDetail', { itemId: item.id })}
      style={styles.card}
    >
      <Thumbnail uri={item.photoUrls[0]} />
      <Column isFlexible gap="xs">
        <Text variant="subheading" numberOfLines={2}>
          {item.title}
        </Text>
        <DetailLine icon="place" text={item.locationText} />
        <Row gap="sm" justify="space-between" isWrapping>
          <DetailLine icon="event" text={date} />
          {badge && <Badge {...badge} />}
        </Row>
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.control },
  shrinking: { flexShrink: 1 },
});
