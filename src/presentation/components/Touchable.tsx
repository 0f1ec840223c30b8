import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. It replaces the content, so it includes whatever matters there. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label and pressed feedback. */
export function Touchable({ label, style, role = 'button', disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      aria-disabled={!!disabled}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
