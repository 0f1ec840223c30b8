import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../../domain/text';
import { formatDateTime } from '../../../../domain/time';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { RADIUS, SPACING } from '../../../constants/layout';
import { useMember } from '../../../hooks/useAccount';
import { useResident } from '../../../hooks/useResident';
import { useColors } from '../../../hooks/useTheme';
import { useTimeContext } from '../../../hooks/useTimeContext';
import type { Appearance } from '../requestDisplay';

interface TimelineEntryProps extends Appearance {
  /** Without one, the actor's name is the heading. */
  label?: string;
  actorId: string;
  time: number;
  text?: string | null;
  isLast: boolean;
}

/** To a resident, every other actor on their request is the office. */
function useActorName(actorId: string): string {
  const { userId, isManager } = useMember();
  const { displayName } = useResident(isManager ? actorId : userId);
  if (actorId === userId) {
    return 'You';
  }
  return isManager ? displayName : 'Management';
}

export const TimelineEntry = memo(function TimelineEntryView(props: TimelineEntryProps) {
  const { label, icon, text, isLast } = props;
  const colors = useColors();
  const tone = colors.tones[props.tone];
  const actorName = useActorName(props.actorId);
  const time = formatDateTime(props.time, useTimeContext());
  return (
    <Row accessible gap="md" align="stretch">
      <Column align="center">
        <View style={[styles.marker, { backgroundColor: tone.fill }]}>
          <Icon name={icon} size={16} color={tone.text} />
        </View>
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.divider }]} />}
      </Column>
      <Column isFlexible style={!isLast && styles.spaced}>
        <Text variant="bodyStrong">{label ?? actorName}</Text>
        <Text variant="caption" isSecondary>
          {joinDetails(label && actorName, time)}
        </Text>
        {text ? (
          <View style={[styles.bubble, { backgroundColor: colors.background }]}>
            <Text selectable>{text}</Text>
          </View>
        ) : null}
      </Column>
    </Row>
  );
});

const styles = StyleSheet.create({
  marker: { padding: 7, borderRadius: RADIUS.full },
  connector: { flex: 1, width: 2 },
  spaced: { paddingBottom: SPACING.lg },
  bubble: {
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
