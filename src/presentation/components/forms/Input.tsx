import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE } from '../../constants/typography';
import { useColors } from '../../hooks/useTheme';

const COUNTER_THRESHOLD = 0.8;

export interface InputProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  value: string;
  ref?: Ref<TextInput>;
}

/** Returns "98 / 120" near `lengthLimit`. Longer text is refused on sending, never truncated. */
export function formatLengthCounter(text: string, lengthLimit?: number): string | undefined {
  const { length } = text.trim();
  const isNearLimit = lengthLimit !== undefined && length >= lengthLimit * COUNTER_THRESHOLD;
  return isNearLimit ? `${length} / ${lengthLimit}` : undefined;
}

/** A themed text input without a border, for the fields that draw one around it. */
export function Input({ label, style, ...props }: InputProps) {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primary}
      {...props}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch', paddingHorizontal: 0, fontSize: 16 },
});
