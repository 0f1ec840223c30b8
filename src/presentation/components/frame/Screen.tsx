import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import type { ButtonProps } from '../Button';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../FloatingButton';
import { OfflineBar } from '../states/OfflineBar';

export interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Stays above the home bar and the keyboard. */
  footer?: ReactNode;
  floatingAction?: Pick<ButtonProps, 'label' | 'onPress'>;
  /** Uses the surface color behind the content, as forms do. */
  isSurface?: boolean;
}

const BottomClearanceContext = createContext<number>(SPACING.lg);

/** The bottom padding that keeps scrolling content clear of the home bar and a floating button. */
export function useBottomClearance(): number {
  return use(BottomClearanceContext);
}

/** The frame of every screen. It is the only place that handles insets and the keyboard. */
export function Screen({ children, header, footer, floatingAction, isSurface }: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const reservedInset = footer ? bottomInset : 0;
  const clearance = bottomInset - reservedInset + (floatingAction ? FLOATING_BUTTON_CLEARANCE : 0);
  const backgroundColor = isSurface ? colors.surface : colors.background;
  const barStyle = { backgroundColor: colors.surface, borderColor: colors.divider };

  return (
    <KeyboardAvoidingView
      // Android draws edge to edge and does not resize the window, so it needs padding as iOS does.
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.flexible, { backgroundColor }]}
    >
      <View style={[barStyle, { paddingTop: insets.top }, !!header && styles.header]}>
        {header}
      </View>
      <OfflineBar />
      <View style={styles.flexible}>
        <BottomClearanceContext value={clearance + SPACING.lg}>{children}</BottomClearanceContext>
        {floatingAction && (
          <FloatingButton {...floatingAction} bottomInset={bottomInset - reservedInset} />
        )}
      </View>
      {footer ? <View style={[barStyle, styles.footer]}>{footer}</View> : null}
      <View style={[!!footer && barStyle, { height: reservedInset }]} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  header: { borderBottomWidth: 1 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
  },
});
