import { useState } from 'react';
import type { DatePickerProps } from '../../src/domain/interfaces/Device';
import { Button } from '../../src/presentation/components/Button';
import { BottomSheet } from '../../src/presentation/components/sheets/BottomSheet';

const INPUT_STYLE = { padding: 12, fontSize: 16 };

export function BrowserDatePicker({ title, maximumDate, onCancel, ...props }: DatePickerProps) {
  const [date, setDate] = useState(props.date);
  return (
    <BottomSheet title={title} contentKey={0} isOpen onClose={onCancel} onClosed={onCancel}>
      <input
        type="date"
        aria-label={title}
        value={date}
        max={maximumDate}
        onChange={event => setDate(event.target.value)}
        style={INPUT_STYLE}
      />
      <Button label="Done" isDisabled={!date} onPress={() => props.onConfirm(date)} />
    </BottomSheet>
  );
}
