import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { Row } from '../Stack';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';
import { formatLengthCounter, Input, type InputProps } from './Input';

export interface TextFieldProps
  extends
    Pick<FieldProps, 'annotation' | 'hint' | 'error' | 'ref'>,
    Omit<InputProps, 'onFocus' | 'onBlur' | 'ref'> {
  lengthLimit?: number;
  prefix?: string;
  trailing?: ReactNode;
}

export function TextField(props: TextFieldProps) {
  const { annotation, hint, error, ref, lengthLimit, prefix, trailing, ...input } = props;
  const colors = useColors();
  const textInput = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const accentColor = error ? colors.tones.error.text : colors.primary;
  const border =
    error || isFocused
      ? { borderColor: accentColor, boxShadow: `0 0 0 1px ${accentColor}` }
      : { borderColor: colors.fieldBorder };
  return (
    <Field
      ref={ref}
      focusInput={() => textInput.current?.focus()}
      isKeptInView={isFocused}
      label={input.label}
      annotation={formatLengthCounter(input.value, lengthLimit) ?? annotation}
      hint={hint}
      error={error}
    >
      <Row gap="sm" style={[styles.box, !!trailing && styles.boxWithButton, border]}>
        {prefix ? <Text isSecondary>{prefix}</Text> : null}
        <Input
          {...input}
          ref={textInput}
          accessibilityHint={error ?? hint}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, input.multiline && styles.multiline, input.style]}
        />
        {trailing}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  boxWithButton: { paddingRight: SPACING.xs },
  input: { paddingVertical: SPACING.md },
  multiline: { minHeight: 120, maxHeight: 240, paddingTop: SPACING.md, textAlignVertical: 'top' },
});
