import { useEffect } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Push } from '../../../domain/interfaces/PushGateway';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SHADOW, SPACING } from '../../constants/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import { useColors } from '../../hooks/useTheme';
import { useTransition } from '../../hooks/useTransition';

const DISPLAY_DURATION_MS = 6_000;

interface PushBannerProps {
  push: Push;
  onOpen(): void;
  onDismiss(): void;
}

/** A push that arrived in the foreground. An urgent one stays until it is opened or dismissed. */
export function PushBanner({ push, onOpen, onDismiss }: PushBannerProps) {
  const colors = useColors();
  const top = useSafeAreaInsets().top + SPACING.xs;
  const isLargeText = useIsLargeText();
  const opacity = useTransition(true, false);
  const label = `New notification: ${push.title}`;
  useScreenReaderMessage(label);

  useEffect(() => {
    const timer = push.isUrgent ? undefined : setTimeout(onDismiss, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [push, onDismiss]);

  const appearance = { backgroundColor: colors.surface, borderColor: colors.divider };
  return (
    <Animated.View style={[styles.banner, appearance, { top, opacity }]}>
      <Touchable label={label} onPress={onOpen} style={styles.content}>
        {push.isUrgent && <IconTile icon="warning" tone="error" />}
        {!push.isUrgent && !isLargeText && <IconTile icon="notifications" />}
        <Column isFlexible>
          <Text variant="bodyStrong" numberOfLines={2}>
            {push.title}
          </Text>
          <Text variant="caption" isSecondary numberOfLines={2}>
            {push.text}
          </Text>
        </Column>
      </Touchable>
      <IconButton icon="close" label="Dismiss" color={colors.secondaryText} onPress={onDismiss} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
});
