import { View, type FlexAlignType, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '../constants/layout';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: FlexAlignType;
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

function getStackStyle({ gap, align, justify, isFlexible }: StackProps): ViewStyle {
  return {
    gap: gap && SPACING[gap],
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
  };
}

export function Column({ gap, align, justify, isFlexible, style, ...props }: StackProps) {
  return <View {...props} style={[getStackStyle({ gap, align, justify, isFlexible }), style]} />;
}

export function Row({ isWrapping, style, ...props }: StackProps & { isWrapping?: boolean }) {
  const direction = { flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' } as const;
  return <Column align="center" {...props} style={[direction, style]} />;
}
