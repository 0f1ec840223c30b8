import { StyleSheet, View } from 'react-native';
import { getInitials } from '../../domain/text';
import type { Tone } from '../constants/colors';
import { RADIUS } from '../constants/layout';
import { useColors } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['info', 'success', 'warning'];

interface AvatarProps {
  /** Null shows a neutral silhouette. */
  name: string | null;
  size?: number;
  isOwn?: boolean;
}

function selectTone(name: string | null): Tone {
  const codeSum = Array.from(name ?? '').reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  return (name && AVATAR_TONES[codeSum % AVATAR_TONES.length]) || 'neutral';
}

export function Avatar({ name, size = 40, isOwn }: AvatarProps) {
  const colors = useColors();
  const ownColors = { fill: colors.primary, text: colors.onPrimary };
  const { fill, text } = isOwn ? ownColors : colors.tones[selectTone(name)];
  const initials = getInitials(name ?? '');
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: fill }]}>
      {initials ? (
        <Text
          variant="bodyStrong"
          color={text}
          allowFontScaling={false}
          style={{ fontSize: size * 0.375, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.55} color={text} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
