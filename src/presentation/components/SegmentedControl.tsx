import { StyleSheet, View } from 'react-native';
import { RADIUS, SHADOW, SPACING, TOUCH_TARGET } from '../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../constants/typography';
import { useColors } from '../hooks/useTheme';
import type { Option } from './Chips';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEGMENT_MARGIN = 3;

interface SegmentedControlProps<Value> {
  options: Option<NoInfer<Value>>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.surface, boxShadow: SHADOW.card };
  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors.tones.neutral.fill }]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={isSelected ? colors.text : colors.tones.neutral.text}
                isCentered
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.control },
  target: { flex: 1, minHeight: TOUCH_TARGET, padding: SEGMENT_MARGIN },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.control - SEGMENT_MARGIN,
  },
  label: { fontSize: 14 },
});
