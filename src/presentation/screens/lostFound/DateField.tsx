import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { formatCalendarDate, getCalendarDate } from '../../../domain/time';
import { Field } from '../../components/forms/Field';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { useTimeContext } from '../../hooks/useTimeContext';
import { useDatePicker } from '../../providers/contexts';

interface DateFieldProps {
  label: string;
  /** `YYYY-MM-DD`. */
  date: string;
  error?: string;
  onChange(date: string): void;
}

/** Opens the platform's date picker, which offers no date after the complex's today. */
export function DateField({ label, date, error, onChange }: DateFieldProps) {
  const DatePicker = useDatePicker();
  const colors = useColors();
  const timeContext = useTimeContext();
  const [isPicking, setIsPicking] = useState(false);
  const formattedDate = formatCalendarDate(date, timeContext);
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
    <Field label={label} error={error}>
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
          maximumDate={getCalendarDate(timeContext.now, timeContext.timezone)}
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
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  value: { flex: 1, fontSize: 16 },
});
