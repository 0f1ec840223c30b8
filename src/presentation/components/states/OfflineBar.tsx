import { use } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { formatClockTime, formatDay } from '../../../domain/time';
import { GUTTER, SPACING } from '../../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import { useIsOffline } from '../../hooks/useConnection';
import { useColors } from '../../hooks/useTheme';
import { useTimeContext } from '../../hooks/useTimeContext';
import { MemberContext, useRuntime } from '../../providers/contexts';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Text } from '../Text';

function Bar({ message }: { message: string }) {
  const { fill, text } = useColors().inverse;
  return (
    <Row gap="sm" justify="center" style={[styles.bar, { backgroundColor: fill }]}>
      <Icon name="cloud-off" size={16} color={text} />
      <Text
        variant="caption"
        color={text}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
    </Row>
  );
}

function SavedContentBar() {
  const time = useTimeContext();
  const savedAt = useStore(useRuntime().connection, state => state.savedAt);
  if (savedAt === null) {
    return <Bar message="Offline" />;
  }
  const day = formatDay(savedAt, time);
  const relativeDays: Record<string, string> = {
    Today: `at ${formatClockTime(savedAt, time)}`,
    Yesterday: 'yesterday',
  };
  return <Bar message={`Offline · showing what was saved ${relativeDays[day] ?? `on ${day}`}`} />;
}

export function OfflineBar() {
  const isMember = use(MemberContext) !== null;
  if (!useIsOffline()) {
    return null;
  }
  return isMember ? <SavedContentBar /> : <Bar message="Offline" />;
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: GUTTER, paddingVertical: SPACING.xs + 2 },
  message: { flexShrink: 1 },
});
