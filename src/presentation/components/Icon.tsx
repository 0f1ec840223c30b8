import MaterialIcons, {
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons';
import { useColors } from '../hooks/useTheme';

export type IconName = MaterialIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 24, color }: IconProps) {
  const colors = useColors();
  return <MaterialIcons aria-hidden name={name} size={size} color={color ?? colors.text} />;
}
