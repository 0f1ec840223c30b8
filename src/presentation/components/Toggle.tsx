import { Animated, StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/layout';
import { useTransition } from '../hooks/useTransition';
import { useColors } from '../hooks/useTheme';

const TRACK_WIDTH = 48;
const THUMB_SIZE = 24;
const THUMB_MARGIN = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_MARGIN;

/** The indicator of a `SwitchRow`, which handles the press. */
export function Toggle({ isOn }: { isOn: boolean }) {
  const colors = useColors();
  const translateX = Animated.multiply(useTransition(isOn), THUMB_TRAVEL);
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.fieldBorder }]}>
      <Animated.View
        style={[styles.thumb, { backgroundColor: colors.onPrimary, transform: [{ translateX }] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: THUMB_MARGIN, borderRadius: RADIUS.full },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.full },
});
