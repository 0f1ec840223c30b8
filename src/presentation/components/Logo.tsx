import { StyleSheet, View } from 'react-native';
import { LOGO_COLORS } from '../constants/colors';

const WINDOW_COLORS = [LOGO_COLORS.litWindow, LOGO_COLORS.background, LOGO_COLORS.background];

export function Logo() {
  return (
    <View aria-hidden style={styles.tile}>
      <View style={[styles.tower, styles.leftTower]} />
      <View style={[styles.tower, styles.centerTower]}>
        {WINDOW_COLORS.map((backgroundColor, index) => (
          <View key={index} style={[styles.window, { backgroundColor }]} />
        ))}
      </View>
      <View style={[styles.tower, styles.rightTower]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 72,
    height: 72,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 2,
    paddingBottom: 15,
    borderRadius: 18,
    backgroundColor: LOGO_COLORS.background,
  },
  tower: { width: 13, borderRadius: 2 },
  leftTower: { height: 26, backgroundColor: LOGO_COLORS.leftTower },
  centerTower: {
    width: 14,
    height: 42,
    alignItems: 'center',
    gap: 4,
    paddingTop: 6,
    backgroundColor: LOGO_COLORS.centerTower,
  },
  rightTower: { height: 32, backgroundColor: LOGO_COLORS.rightTower },
  window: { width: 5, height: 5, borderRadius: 1 },
});
