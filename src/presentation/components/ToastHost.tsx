import { useEffect } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { GUTTER, RADIUS, SHADOW, SPACING } from '../constants/layout';
import { useIsOffline } from '../hooks/useConnection';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { useScreenReaderMessage } from '../hooks/useScreenReaderMessage';
import { useColors } from '../hooks/useTheme';
import { useTransition } from '../hooks/useTransition';
import { useRuntime } from '../providers/contexts';
import type { Toast } from '../store/toast.store';
import { Icon } from './Icon';
import { Text } from './Text';

const DURATIONS_MS: Record<Toast['tone'], number> = { success: 2_500, error: 5_000 };
/** Clears the tab bar and a floating button above it. */
const BOTTOM_OFFSET = 140;

function ToastView({ message, tone }: Toast) {
  const colors = useColors();
  const { fill, text } = tone === 'error' ? colors.urgent : colors.inverse;
  const opacity = useTransition(true, false);
  const bottom = Math.max(useSafeAreaInsets().bottom, useKeyboardHeight()) + BOTTOM_OFFSET;
  useScreenReaderMessage(message);
  return (
    <Animated.View role="status" style={[styles.toast, { backgroundColor: fill, opacity, bottom }]}>
      <Icon name={tone === 'error' ? 'error-outline' : 'check-circle'} size={20} color={text} />
      <Text color={text} style={styles.message}>
        {message}
      </Text>
    </Animated.View>
  );
}

export function ToastHost() {
  const { toast, hideToast } = useStore(useRuntime().toasts);
  // Every mounted screen has an Offline bar, so the one announcement is made here.
  useScreenReaderMessage(useIsOffline() ? 'Offline' : null);
  useEffect(() => {
    const timer = toast ? setTimeout(hideToast, DURATIONS_MS[toast.tone]) : undefined;
    return () => clearTimeout(timer);
  }, [toast, hideToast]);
  return toast && <ToastView {...toast} />;
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    boxShadow: SHADOW.floating,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
