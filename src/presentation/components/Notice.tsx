import { StyleSheet } from 'react-native';
import type { Tone } from '../constants/colors';
import { RADIUS, SPACING, TOUCH_TARGET } from '../constants/layout';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useScreenReaderMessage } from '../hooks/useScreenReaderMessage';
import { useColors } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  info: 'info-outline',
  success: 'check-circle-outline',
  warning: 'info-outline',
  error: 'error-outline',
  neutral: 'info-outline',
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

export function Notice({ message, tone = 'info', icon, action }: NoticeProps) {
  const { fill, text } = useColors().tones[tone];
  const isLargeText = useIsLargeText();
  useScreenReaderMessage(tone === 'error' ? message : null);
  return (
    <Row gap="md" align="flex-start" style={[styles.notice, { backgroundColor: fill }]}>
      {!isLargeText && <Icon name={icon ?? DEFAULT_ICONS[tone]} size={20} isInline color={text} />}
      <Column isFlexible>
        <Text color={text} role={tone === 'error' ? 'alert' : undefined} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
            <Text variant="bodyStrong" color={text} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADIUS.control },
  message: { fontSize: 14, lineHeight: 20 },
  action: {
    minHeight: TOUCH_TARGET,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginBottom: -SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
