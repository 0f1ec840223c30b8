import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Tone } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useColors } from '../../hooks/useTheme';
import { Button, type ButtonProps } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

/** In a shorter window, the full illustration pushes the action under a floating button. */
const MIN_FULL_SIZE_WINDOW_HEIGHT = 700;

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
}

export function EmptyState({ icon, title, message, tone = 'info', action }: EmptyStateProps) {
  const { fill, text } = useColors().tones[tone];
  const isShortWindow = useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT;
  const isCompact = useIsLargeText() || isShortWindow;
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <View style={isCompact ? styles.compactIllustration : styles.illustration}>
        <View style={[styles.halo, { backgroundColor: fill }]} />
        <View style={[styles.disc, isCompact && styles.compactDisc, { backgroundColor: fill }]}>
          <Icon name={icon} size={isCompact ? 32 : 44} color={text} />
        </View>
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text isSecondary isCentered>
        {message}
      </Text>
      {action && <Button {...action} variant="tonal" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  illustration: { padding: 18, marginBottom: SPACING.md },
  halo: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.full, opacity: 0.45 },
  disc: { padding: SPACING.xl, borderRadius: RADIUS.full },
  compactContainer: { padding: SPACING.sm },
  compactIllustration: { padding: SPACING.sm, marginBottom: SPACING.xs },
  compactDisc: { padding: SPACING.lg },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.xl },
});
