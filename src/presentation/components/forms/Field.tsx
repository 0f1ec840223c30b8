import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import { useColors } from '../../hooks/useTheme';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  /** Opposite the label, such as "Optional" or a count. */
  annotation?: string;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string }) {
  const color = useColors().tones.error.text;
  useScreenReaderMessage(message);
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="error" size={17} color={color} />
      <Text role="alert" variant="caption" color={color} style={styles.flexible}>
        {message}
      </Text>
    </Row>
  );
}

/** A label above a control, and its hint or error below. */
export function Field({ children, ...field }: FieldProps & { children: ReactNode }) {
  return (
    <Column style={styles.field}>
      <Row gap="sm">
        <Text variant="bodyStrong" style={[styles.label, styles.flexible]}>
          {field.label}
        </Text>
        {field.annotation ? (
          <Text variant="caption" isSecondary>
            {field.annotation}
          </Text>
        ) : null}
      </Row>
      {children}
      {field.error ? <FieldError message={field.error} /> : null}
      {!field.error && field.hint ? (
        <Text variant="caption" isSecondary>
          {field.hint}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { fontSize: 14, lineHeight: 20 },
  flexible: { flex: 1 },
});
