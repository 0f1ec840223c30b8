import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import { useColors } from '../../hooks/useTheme';
import { Text } from '../Text';

/** A pill that is legible on any photo. `style` positions it. */
export function PhotoLabel({ text, style }: { text: string; style: StyleProp<ViewStyle> }) {
  const { overlay } = useColors();
  return (
    <View style={[styles.pill, { backgroundColor: overlay.fill }, style]}>
      <Text variant="badge" color={overlay.text} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
    opacity: 0.8,
  },
});
