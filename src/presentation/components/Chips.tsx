import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, RADIUS, SPACING, TOUCH_TARGET } from '../constants/layout';
import { useColors } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 36;

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox' | 'button';
  trailingIcon?: IconName;
}

export function Chip({ label, isSelected, onPress, role = 'radio', trailingIcon }: ChipProps) {
  const colors = useColors();
  const textColor = isSelected ? colors.onPrimary : colors.text;
  const appearance = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.chipBorder };
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, appearance]}>
        {role === 'checkbox' && isSelected && (
          <Icon name="check" size={16} isInline color={textColor} />
        )}
        <Text color={textColor} numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} isInline color={textColor} />}
      </View>
    </Touchable>
  );
}

/** Wraps its chips, for a form. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

/** Scrolls its chips from edge to edge, above a list. */
export function ChipBar({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

interface ChipOptionsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A single choice, inside a `ChipGroup` or a `ChipBar`. */
export function ChipOptions<Value>({ options, value, onChange }: ChipOptionsProps<Value>) {
  return options.map(option => (
    <Chip
      key={String(option.value)}
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: (TOUCH_TARGET - CHIP_HEIGHT) / 2 },
  chip: {
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
  label: { flexShrink: 1, fontSize: 14, fontWeight: '500' },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
});
