import MaterialIcons, {
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons/static';
import { MAX_FONT_SCALE } from '../constants/typography';
import { useColors } from '../hooks/useTheme';

export type IconName = MaterialIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
  /** Grows with the system text size, to stay aligned with the line of text beside it. */
  isInline?: boolean;
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 24, color, isInline = false }: IconProps) {
  const colors = useColors();
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.text}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    />
  );
}
