import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from '../constants/typography';
import { useColors } from '../hooks/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  isSecondary?: boolean;
  isCentered?: boolean;
  /** A palette color. Overrides `isSecondary`. */
  color?: string;
}

export function Text({ variant = 'body', isSecondary, isCentered, color, ...props }: TextProps) {
  const colors = useColors();
  const appearance = {
    color: color ?? (isSecondary ? colors.secondaryText : colors.text),
    textAlign: isCentered ? 'center' : undefined,
  } as const;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[TYPOGRAPHY[variant], appearance, props.style]}
    />
  );
}
