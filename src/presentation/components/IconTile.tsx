import { StyleSheet, View } from 'react-native';
import type { Tone } from '../constants/colors';
import { useColors } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'info', size = 36 }: IconTileProps) {
  const { fill, text } = useColors().tones[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3, backgroundColor: fill };
  return (
    <View style={[styles.tile, shape]}>
      <Icon name={icon} size={size * 0.55} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
