import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../domain/text';
import type { Tone } from '../constants/colors';
import { SPACING } from '../constants/layout';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useColors } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
}

interface ListRowProps extends RowContentProps {
  onPress?(): void;
  /** Defaults to a chevron when the row is pressable. */
  trailing?: ReactNode;
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange(value: boolean): void;
}

function RowContent({ title, subtitle, icon, tone }: RowContentProps) {
  // Beside an icon, large text would break inside its words.
  const isIconHidden = useIsLargeText();
  return (
    <>
      {icon && !isIconHidden && <IconTile icon={icon} tone={tone} />}
      <Column isFlexible>
        <Text>{title}</Text>
        {subtitle ? (
          <Text variant="caption" isSecondary>
            {subtitle}
          </Text>
        ) : null}
      </Column>
    </>
  );
}

export function ListRow({ onPress, trailing, ...content }: ListRowProps) {
  const colors = useColors();
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable
      label={joinDetails(content.title, content.subtitle)}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowContent {...content} />
      {trailing === undefined ? (
        <Icon name="chevron-right" color={colors.secondaryText} />
      ) : (
        trailing
      )}
    </Touchable>
  );
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, ...content }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowContent {...content} />
      <Toggle isOn={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
