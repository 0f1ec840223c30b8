import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SHADOW, SPACING } from '../constants/layout';
import { useColors } from '../hooks/useTheme';
import { Touchable } from './Touchable';

type CardProps = {
  children: ReactNode;
  /** For content that reaches the edges, such as a photo or rows. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
} & ({ onPress(): void; label: string } | { onPress?: undefined });

/** A pressable card is one control to a screen reader, so it must not contain another. */
export function Card(props: CardProps) {
  const colors = useColors();
  const style = [
    styles.card,
    !props.isFlush && styles.padded,
    { backgroundColor: colors.surface },
    props.style,
  ];
  if (!props.onPress) {
    return <View style={style}>{props.children}</View>;
  }
  return (
    <Touchable label={props.label} onPress={props.onPress} style={style}>
      {props.children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden', boxShadow: SHADOW.card },
  padded: { padding: SPACING.lg, gap: SPACING.md },
});
