import { StyleSheet } from 'react-native';
import type { Announcement } from '../../../domain/announcement';
import { joinDetails } from '../../../domain/text';
import { formatAge } from '../../../domain/time';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { useTimeContext } from '../../hooks/useTimeContext';
import { useAudienceLabel } from './useAudienceLabel';

export function getAlertStatusLabel({ resolvedAt }: Announcement): string {
  return resolvedAt ? 'Resolved' : 'Urgent';
}

/** The top edge of an urgent announcement's card: red, then green once it is resolved. */
export function UrgentStrip({ announcement }: { announcement: Announcement }) {
  const { resolvedAt, createdAt } = announcement;
  const colors = useColors();
  const { fill, text } = resolvedAt ? colors.tones.success : colors.urgent;
  const audienceLabel = useAudienceLabel()(announcement.towerIds);
  const time = useTimeContext();
  return (
    <Row gap="sm" style={[styles.strip, { backgroundColor: fill }]}>
      <Icon name={resolvedAt ? 'check-circle' : 'warning'} size={18} color={text} />
      <Text variant="captionStrong" color={text} numberOfLines={1} style={styles.audience}>
        {joinDetails(getAlertStatusLabel(announcement), audienceLabel)}
      </Text>
      <Text variant="caption" color={text}>
        {formatAge(resolvedAt ?? createdAt, time)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: SPACING.lg, paddingVertical: 9 },
  audience: { flex: 1 },
});
