import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '../constants/layout';
import { useColors } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_DISPLAYED_COUNT = 99;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: string;
  /** Shown in a badge, and added to the label. */
  count?: number;
  isDisabled?: boolean;
}

export function formatBadgeCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

export function IconButton({ icon, label, count = 0, isDisabled, ...props }: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      label={count > 0 ? `${label}, ${formatBadgeCount(count)} new` : label}
      disabled={isDisabled}
      onPress={() => props.onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={props.color} />
      {count > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.urgent.fill }]}>
          <Text variant="badge" color={colors.urgent.text} allowFontScaling={false}>
            {formatBadgeCount(count)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.3 },
  badge: {
    position: 'absolute',
    top: 3,
    right: 1,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
  },
});
