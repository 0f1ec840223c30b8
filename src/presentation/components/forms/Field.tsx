import { useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { FieldHandle } from '../../hooks/useForm';
import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import { useColors } from '../../hooks/useTheme';
import { useScrollIntoView } from '../frame/ScrollContent';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Text } from '../Text';

/** What `form.getErrorProps` returns, for a component that passes it on to a `Field`. */
export interface FieldErrorProps {
  error?: string;
  ref?: Ref<FieldHandle>;
}

export interface FieldProps extends FieldErrorProps {
  /** Omitted when the control has a label of its own, as a switch does. */
  label?: string;
  /** Opposite the label, such as "Optional" or a count. */
  annotation?: string;
  hint?: string;
  /** Focuses the field's text input. A field without one closes the keyboard instead. */
  focusInput?(): void;
  /** Keeps the field in view while the keyboard or the footer takes space from it. */
  isKeptInView?: boolean;
  children: ReactNode;
}

function ErrorLine({ message }: { message: string }) {
  const color = useColors().tones.error.text;
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="error" size={17} isInline color={color} />
      <Text role="alert" variant="caption" color={color} style={styles.flexible}>
        {message}
      </Text>
    </Row>
  );
}

/** An error outside a `Field`. It announces itself, whereas a form announces only its first. */
export function FieldError({ message }: { message: string }) {
  useScreenReaderMessage(message);
  return <ErrorLine message={message} />;
}

/** A label above a control, and its hint or error below. */
export function Field(props: FieldProps) {
  const { label, annotation, hint, error, ref, isKeptInView, children } = props;
  const { focusInput = Keyboard.dismiss } = props;
  const view = useRef<View>(null);
  const scrollIntoView = useScrollIntoView();
  useEffect(() => {
    if (isKeptInView) {
      scrollIntoView(view.current);
    }
  }, [isKeptInView, scrollIntoView]);
  useImperativeHandle(ref, () => ({
    focus: () => {
      focusInput();
      // The errors of a refused submit are laid out by the next frame.
      requestAnimationFrame(() => scrollIntoView(view.current));
    },
  }));
  return (
    <View ref={view} style={styles.field}>
      {label ? (
        <Row gap="sm">
          <Text variant="bodyStrong" style={[styles.label, styles.flexible]}>
            {label}
          </Text>
          {annotation ? (
            <Text variant="caption" isSecondary>
              {annotation}
            </Text>
          ) : null}
        </Row>
      ) : null}
      {children}
      {error ? <ErrorLine message={error} /> : null}
      {!error && hint ? (
        <Text variant="caption" isSecondary>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { fontSize: 14, lineHeight: 20 },
  flexible: { flex: 1 },
});
