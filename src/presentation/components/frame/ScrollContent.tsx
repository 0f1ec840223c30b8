import {
  createContext,
  use,
  useCallback,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, SPACING } from '../../constants/layout';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useBottomClearance } from './Screen';

const SCROLL_MARGIN = SPACING.lg;

type ScrollIntoView = (descendant: View | null) => void;

const ScrollIntoViewContext = createContext<ScrollIntoView>(() => {});

/**
 * Returns a function that scrolls the enclosing `ScrollContent`, if any, until a view is visible.
 * It changes with the viewport's height, so an effect that calls it repeats when the keyboard opens.
 */
export function useScrollIntoView(): ScrollIntoView {
  return use(ScrollIntoViewContext);
}

interface ScrollContentProps {
  children: ReactNode;
  topPadding?: number;
  gutter?: number;
  ref?: RefObject<ScrollView | null>;
}

export function ScrollContent(props: ScrollContentProps) {
  const ownRef = useRef<ScrollView>(null);
  const { children, topPadding = SPACING.lg, gutter = GUTTER, ref = ownRef } = props;
  const content = useRef<View>(null);
  const scrollOffset = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const isMotionReduced = useReducedMotion();
  const padding = {
    paddingTop: topPadding,
    paddingHorizontal: gutter,
    paddingBottom: useBottomClearance(),
  };

  const scrollIntoView = useCallback<ScrollIntoView>(
    descendant => {
      if (!content.current || viewportHeight === 0) {
        return;
      }
      descendant?.measureLayout(content.current, (_left, top, _width, height) => {
        const maxOffset = top - SCROLL_MARGIN;
        const minOffset = top + height + SCROLL_MARGIN - viewportHeight;
        // A view taller than the viewport shows its bottom, where a field has its cursor and error.
        const y = Math.max(Math.min(scrollOffset.current, maxOffset), minOffset, 0);
        ref.current?.scrollTo({ y, animated: !isMotionReduced });
      });
    },
    [ref, viewportHeight, isMotionReduced],
  );

  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      contentContainerStyle={styles.fill}
    >
      <View ref={content} style={[styles.fill, styles.content, padding]}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 }, content: { gap: SPACING.lg } });
