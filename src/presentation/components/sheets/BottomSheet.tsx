import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS, SPACING } from '../../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import { useColors } from '../../hooks/useTheme';
import { TRANSITION_DURATION_MS, useTransition } from '../../hooks/useTransition';
import { ScrollContent } from '../frame/ScrollContent';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { Text } from '../Text';
import { SheetErrorToast } from '../ToastHost';
import {
  DISCARD_TITLE,
  DiscardGuardContext,
  DiscardPrompt,
  type UnsavedChangesCheck,
} from './DiscardGuard';

const SLIDE_DISTANCE = 320;

interface BottomSheetProps {
  title: string;
  contentKey: number;
  isOpen: boolean;
  onClose(): void;
  /** Called when the closing transition has ended. */
  onClosed(): void;
  children: ReactNode;
}

export function BottomSheet({ isOpen, onClose, onClosed, ...props }: BottomSheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const opacity = useTransition(isOpen, false);
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [SLIDE_DISTANCE, 0] });
  const hasUnsavedChanges = useRef<UnsavedChangesCheck>(null);
  const [promptedContentKey, setPromptedContentKey] = useState<number | null>(null);
  const isPrompting = promptedContentKey === props.contentKey;
  useScreenReaderMessage(isPrompting ? DISCARD_TITLE : null);

  function requestClose(): void {
    if (isPrompting) {
      setPromptedContentKey(null);
    } else if (hasUnsavedChanges.current?.()) {
      Keyboard.dismiss();
      setPromptedContentKey(props.contentKey);
    } else {
      onClose();
    }
  }

  useEffect(() => {
    const timer = isOpen ? undefined : setTimeout(onClosed, TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, onClosed]);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={requestClose}>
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
          onPress={requestClose}
          style={[styles.backdrop, { minHeight: insets.top + SPACING.xl }]}
        />
        {isOpen && <SheetErrorToast />}
        <Animated.View
          onAccessibilityEscape={requestClose}
          style={[
            styles.sheet,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom },
            { opacity, transform: [{ translateY }] },
          ]}
        >
          <Row gap="sm" style={styles.header}>
            <Text
              role="heading"
              variant="heading"
              numberOfLines={4}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.title}
            >
              {isPrompting ? DISCARD_TITLE : props.title}
            </Text>
            <IconButton
              icon="close"
              label="Close sheet"
              color={colors.secondaryText}
              onPress={requestClose}
            />
          </Row>
          <ScrollContent key={props.contentKey} topPadding={SPACING.xs}>
            {isPrompting && <DiscardPrompt onDiscard={onClose} onCancel={requestClose} />}
            {/* Hidden instead of unmounted, so that the form keeps its values. */}
            <View style={isPrompting ? styles.hidden : styles.content}>
              <DiscardGuardContext value={hasUnsavedChanges}>{props.children}</DiscardGuardContext>
            </View>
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
  content: { gap: SPACING.lg },
  hidden: { display: 'none' },
  title: { flex: 1, minWidth: 0, paddingVertical: SPACING.sm },
});
