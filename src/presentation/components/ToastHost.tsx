import { useEffect } from 'react';
import { Animated, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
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

function ToastView({ message, tone, style }: Toast & { style: StyleProp<ViewStyle> }) {
  const colors = useColors();
  const { fill, text } = tone === 'error' ? colors.urgent : colors.inverse;
  const opacity = useTransition(true, false);
  return (
    <Animated.View role="status" style={[styles.toast, { backgroundColor: fill, opacity }, style]}>
      <Icon name={tone === 'error' ? 'error-outline' : 'check-circle'} size={20} color={text} />
      <Text color={text} style={styles.message}>
        {message}
      </Text>
    </Animated.View>
  );
}

function FloatingToast(toast: Toast) {
  const bottom = Math.max(useSafeAreaInsets().bottom, useKeyboardHeight()) + BOTTOM_OFFSET;
  return <ToastView {...toast} style={[styles.floating, { bottom }]} />;
}

/** A sheet covers `ToastHost`, so it repeats a failure above its top edge. */
export function SheetErrorToast() {
  const toast = useStore(useRuntime().toasts, state => state.toast);
  return toast?.tone === 'error' && <ToastView {...toast} style={styles.aboveSheet} />;
}

export function ToastHost() {
  const { toast, hideToast } = useStore(useRuntime().toasts);
  // Every mounted screen has an Offline bar, so the one announcement is made here.
  useScreenReaderMessage(useIsOffline() ? 'Offline' : null);
  useScreenReaderMessage(toast?.message);
  useEffect(() => {
    const timer = toast ? setTimeout(hideToast, DURATIONS_MS[toast.tone]) : undefined;
    return () => clearTimeout(timer);
  }, [toast, hideToast]);
  return toast && <FloatingToast {...toast} />;
}

const styles = StyleSheet.create({
  toast: {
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
  floating: { position: 'absolute' },
  aboveSheet: { marginBottom: SPACING.md },
  message: { flexShrink: 1 },
});
