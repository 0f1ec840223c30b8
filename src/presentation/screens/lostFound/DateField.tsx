import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { formatCalendarDate } from '../../../domain/time';
import { Field, type FieldErrorProps } from '../../components/forms/Field';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { useTimeContext } from '../../hooks/useTimeContext';
import { useDatePicker } from '../../providers/contexts';
import { useToday } from './useToday';

interface DateFieldProps extends FieldErrorProps {
  label: string;
  /** `YYYY-MM-DD`. */
  date: string;
  onChange(date: string): void;
}

/** Opens the platform's date picker, which offers no date after the complex's today. */
export function DateField({ label, date, error, ref, onChange }: DateFieldProps) {
  const DatePicker = useDatePicker();
  const colors = useColors();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const formattedDate = formatCalendarDate(date, useTimeContext());
  const borderColor = error ? colors.tones.error.text : colors.fieldBorder;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function confirmDate(pickedDate: string): void {
    setIsPicking(false);
    onChange(pickedDate);
  }

  return (
    <Field ref={ref} label={label} error={error}>
      <Touchable
        label={`${label}: ${formattedDate}`}
        onPress={openPicker}
        style={[styles.box, { borderColor }]}
      >
        <Text style={styles.value}>{formattedDate}</Text>
        <Icon name="event" size={22} color={colors.secondaryText} />
      </Touchable>
      {isPicking && (
        <DatePicker
          title={label}
          date={date}
          maximumDate={today}
          onConfirm={confirmDate}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  value: { flex: 1, fontSize: 16 },
});
