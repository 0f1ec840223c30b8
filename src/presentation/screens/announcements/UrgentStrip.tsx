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
    <Row isWrapping justify="space-between" style={[styles.strip, { backgroundColor: fill }]}>
      <Row gap="sm" style={styles.status}>
        <Icon name={resolvedAt ? 'check-circle' : 'warning'} size={18} isInline color={text} />
        <Text variant="captionStrong" color={text} style={styles.label}>
          {joinDetails(getAlertStatusLabel(announcement), audienceLabel)}
        </Text>
      </Row>
      <Text variant="caption" color={text}>
        {formatAge(resolvedAt ?? createdAt, time)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { columnGap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 9 },
  status: { maxWidth: '100%' },
  label: { flexShrink: 1 },
});
