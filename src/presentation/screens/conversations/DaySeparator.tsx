import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatDay } from '../../../domain/time';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { useTimeContext } from '../../hooks/useTimeContext';

/** Names the day of `time`, unless the previous message has the same one. */
export const DaySeparator = memo(function DaySeparatorView(props: {
  time: number;
  previousTime?: number;
}) {
  const context = useTimeContext();
  const day = formatDay(props.time, context);
  if (props.previousTime !== undefined && formatDay(props.previousTime, context) === day) {
    return null;
  }
  return (
    <Text role="heading" variant="captionStrong" isSecondary isCentered style={styles.day}>
      {day}
    </Text>
  );
});

const styles = StyleSheet.create({ day: { paddingVertical: SPACING.md } });
