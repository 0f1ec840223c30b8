import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, GUTTER, RADIUS, SHADOW } from '../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../constants/typography';
import { Button, type ButtonProps } from './Button';

/** The space that a list leaves under its last row. */
export const FLOATING_BUTTON_CLEARANCE = CONTROL_HEIGHT + GUTTER;

interface FloatingButtonProps extends Pick<ButtonProps, 'label' | 'onPress'> {
  bottomInset: number;
}

export function FloatingButton({ bottomInset, ...button }: FloatingButtonProps) {
  return (
    <Button
      {...button}
      icon="add"
      maxFontScale={MAX_BAR_FONT_SCALE}
      style={[styles.button, { bottom: GUTTER + bottomInset }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: GUTTER,
    maxWidth: '90%',
    paddingHorizontal: 20,
    borderRadius: RADIUS.full,
    boxShadow: SHADOW.floating,
  },
});
