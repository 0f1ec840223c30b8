import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, GUTTER, RADIUS, SHADOW, SPACING } from '../constants/layout';
import { Button, type ButtonProps } from './Button';

/** The space that a list leaves under its last row. */
export const FLOATING_BUTTON_CLEARANCE = CONTROL_HEIGHT + GUTTER;

export function FloatingButton(props: Pick<ButtonProps, 'label' | 'onPress'>) {
  return <Button {...props} icon="add" style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    maxWidth: '90%',
    paddingRight: SPACING.xl,
    borderRadius: RADIUS.full,
    boxShadow: SHADOW.floating,
  },
});
