import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout';
import { useIsOffline } from '../../hooks/useConnection';
import { useColors } from '../../hooks/useTheme';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldError } from './Field';
import { formatLengthCounter, Input, type InputProps } from './Input';
import { SubmitNotice } from './SubmitNotice';

interface ComposerBarProps extends InputProps {
  lengthLimit: number;
  onSend(): void;
  isSending?: boolean;
  /** Why the text is invalid. */
  error?: string | null;
  /** Why the last attempt to send failed. */
  submitError?: string | null;
}

/** The footer of a thread: a growing input, a send button, and the reason that it cannot send. */
export function ComposerBar(props: ComposerBarProps) {
  const { lengthLimit, onSend, isSending, error, submitError, ...input } = props;
  const colors = useColors();
  const isOffline = useIsOffline();
  const counter = formatLengthCounter(input.value, lengthLimit);
  const canSend = input.value.trim() !== '' && !isOffline;
  const boxColors = { backgroundColor: colors.background, borderColor: colors.divider };
  return (
    <Column gap="sm">
      <SubmitNotice submitError={submitError} />
      {error ? <FieldError message={error} /> : null}
      {counter && (
        <Text variant="caption" isSecondary>
          {counter}
        </Text>
      )}
      <Row gap="sm" align="flex-end">
        <View style={[styles.box, boxColors]}>
          <Input
            multiline
            placeholder={input.label}
            {...input}
            // A successful send clears the input, and making it read-only would close the keyboard.
            onChangeText={isSending ? undefined : input.onChangeText}
            style={styles.input}
          />
        </View>
        <Touchable
          label="Send"
          aria-busy={!!isSending}
          disabled={!canSend || isSending}
          onPress={() => onSend()}
          style={[styles.send, { backgroundColor: colors.primary }, !canSend && styles.disabled]}
        >
          {isSending ? (
            <ActivityIndicator color={colors.onPrimary} />
          ) : (
            <Icon name="arrow-upward" color={colors.onPrimary} />
          )}
        </Touchable>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    flexDirection: 'row',
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: TOUCH_TARGET / 2,
  },
  input: { minHeight: TOUCH_TARGET - 2, maxHeight: 120, paddingTop: 11, paddingBottom: 11 },
  send: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  disabled: { opacity: 0.45 },
});
