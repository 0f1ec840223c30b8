import dayjs from 'dayjs';
import DatePicker from 'react-native-date-picker';
import type { DatePickerProps } from '../../../domain/interfaces/Device';

/**
 * Opens the native modal on mount. The wheels use the phone's time zone, so calendar dates are
 * converted in local time, at noon: a daylight saving transition can skip midnight.
 */
export function PhoneDatePicker(props: DatePickerProps) {
  return (
    <DatePicker
      modal
      open
      mode="date"
      title={props.title}
      confirmText="Done"
      date={dayjs(props.date).hour(12).toDate()}
      maximumDate={dayjs(props.maximumDate).endOf('day').toDate()}
      onConfirm={date => props.onConfirm(dayjs(date).format('YYYY-MM-DD'))}
      onCancel={props.onCancel}
    />
  );
}
