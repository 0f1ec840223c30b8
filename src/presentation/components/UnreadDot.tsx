import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/layout';
import { useColors } from '../hooks/useTheme';

/** Decorative: the row's label says "Unread". */
export function UnreadDot() {
  return <View style={[styles.dot, { backgroundColor: useColors().primary }]} />;
}

const styles = StyleSheet.create({ dot: { width: 10, height: 10, borderRadius: RADIUS.full } });
