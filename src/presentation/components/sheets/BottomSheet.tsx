import { useEffect, type ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { TRANSITION_DURATION_MS, useTransition } from '../../hooks/useTransition';
import { ScrollContent } from '../frame/ScrollContent';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { Text } from '../Text';

const SLIDE_DISTANCE = 320;

interface BottomSheetProps {
  title: string;
  contentKey: number;
  isOpen: boolean;
  onRequestClose(): void;
  /** Called when the closing transition has ended. */
  onClosed(): void;
  children: ReactNode;
}

export function BottomSheet({ isOpen, onRequestClose, onClosed, ...props }: BottomSheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const opacity = useTransition(isOpen, false);
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [SLIDE_DISTANCE, 0] });

  useEffect(() => {
    const timer = isOpen ? undefined : setTimeout(onClosed, TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, onClosed]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim, opacity }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, !isOpen && styles.closing]}
      >
        <Pressable
          aria-hidden
          onPress={onRequestClose}
          style={[styles.backdrop, { minHeight: insets.top + SPACING.xl }]}
        />
        <Animated.View
          onAccessibilityEscape={onRequestClose}
          style={[
            styles.sheet,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom },
            { opacity, transform: [{ translateY }] },
          ]}
        >
          <Row gap="sm" style={styles.header}>
            <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
              {props.title}
            </Text>
            <IconButton
              icon="close"
              label="Close sheet"
              color={colors.secondaryText}
              onPress={onRequestClose}
            />
          </Row>
          <ScrollContent key={props.contentKey} topPadding={SPACING.xs}>
            {props.children}
          </ScrollContent>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  closing: { pointerEvents: 'none' },
  backdrop: { flexGrow: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  header: { paddingTop: SPACING.md, paddingLeft: GUTTER, paddingRight: SPACING.sm },
  title: { flex: 1, minWidth: 0, paddingVertical: SPACING.sm },
});
