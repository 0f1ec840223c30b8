import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useTheme';

/** Centers its content on the background. It needs no provider, so it works when one fails. */
export function FullScreen({ children }: { children: ReactNode }) {
  const { background } = useColors();
  return <View style={[styles.screen, { backgroundColor: background }]}>{children}</View>;
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center' } });
