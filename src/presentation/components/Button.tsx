import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorPair, Palette } from '../constants/colors';
import { CONTROL_HEIGHT, RADIUS, SPACING, TOUCH_TARGET } from '../constants/layout';
import { MAX_FONT_SCALE } from '../constants/typography';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useColors } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tonal' | 'outline' | 'text' | 'destructive';

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** Defaults to `label`. Set it where several buttons share one label. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(variant: ButtonVariant, colors: Palette): ColorPair {
  return {
    primary: { fill: colors.primary, text: colors.onPrimary },
    tonal: colors.tones.info,
    outline: { fill: 'transparent', text: colors.text },
    text: { fill: 'transparent', text: colors.primary },
    destructive: colors.urgent,
  }[variant];
}

export function Button({ label, variant = 'primary', icon, isLoading, ...props }: ButtonProps) {
  const colors = useColors();
  const { fill, text } = getButtonColors(variant, colors);
  // At large text, the label needs the icon's width to avoid breaking inside a word.
  const isIconHidden = useIsLargeText() || isLoading;
  return (
    <Touchable
      label={props.accessibilityLabel ?? label}
      aria-busy={!!isLoading}
      disabled={props.isDisabled || isLoading}
      onPress={() => props.onPress()}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: colors.fieldBorder },
        variant === 'outline' && styles.outline,
        props.isCompact && styles.compact,
        variant === 'text' && styles.text,
        props.isDisabled && styles.disabled,
        props.style,
      ]}
    >
      {isLoading && <ActivityIndicator color={text} />}
      {!isIconHidden && icon && <Icon name={icon} size={20} color={text} />}
      <Text
        variant="bodyStrong"
        color={text}
        isCentered
        maxFontSizeMultiplier={props.maxFontScale ?? MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  outline: { borderWidth: 1 },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.md },
  text: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingHorizontal: SPACING.xs },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
