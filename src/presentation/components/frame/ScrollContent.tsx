import { createContext, use, useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, SPACING } from '../../constants/layout';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useBottomClearance } from './Screen';

type ScrollIntoView = (descendant: View | null) => void;

const ScrollIntoViewContext = createContext<ScrollIntoView>(() => {});

/** Returns a function that scrolls a view to the top of the enclosing `ScrollContent`, if any. */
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
  const isMotionReduced = useReducedMotion();
  const padding = {
    paddingTop: topPadding,
    paddingHorizontal: gutter,
    paddingBottom: useBottomClearance(),
  };

  function scrollIntoView(descendant: View | null): void {
    if (content.current) {
      descendant?.measureLayout(content.current, (_x, y) =>
        ref.current?.scrollTo({ y: Math.max(y - SPACING.lg, 0), animated: !isMotionReduced }),
      );
    }
  }

  return (
    <ScrollView ref={ref} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fill}>
      <View ref={content} style={[styles.fill, styles.content, padding]}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 }, content: { gap: SPACING.lg } });
