import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, SPACING } from '../../constants/layout';
import { useBottomClearance } from './Screen';

interface ScrollContentProps {
  children: ReactNode;
  topPadding?: number;
  gutter?: number;
  ref?: Ref<ScrollView>;
}

export function ScrollContent(props: ScrollContentProps) {
  const { children, topPadding = SPACING.lg, gutter = GUTTER, ref } = props;
  const padding = {
    paddingTop: topPadding,
    paddingHorizontal: gutter,
    paddingBottom: useBottomClearance(),
  };
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, padding]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.lg } });
