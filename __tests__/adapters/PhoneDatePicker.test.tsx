import { render } from '@testing-library/react-native';
import DatePicker from 'react-native-date-picker';
import { PhoneDatePicker } from '../../src/infrastructure/adapters/phone/PhoneDatePicker';

jest.mock('react-native-date-picker', () => jest.fn(() => null));

function renderPicker() {
  const onConfirm = jest.fn();
  render(
    <PhoneDatePicker
      title="Date"
      date="2026-03-08"
      maximumDate="2026-03-09"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );
  return { onConfirm, nativeProps: jest.mocked(DatePicker).mock.lastCall![0] };
}

it('opens the modal on mount', () => {
  expect(renderPicker().nativeProps).toMatchObject({ modal: true, open: true, mode: 'date' });
});

it('starts at local noon of the given date', () => {
  expect(renderPicker().nativeProps.date).toEqual(new Date(2026, 2, 8, 12));
});

it('allows the whole of maximumDate', () => {
  expect(renderPicker().nativeProps.maximumDate).toEqual(new Date(2026, 2, 9, 23, 59, 59, 999));
});

it.each([0, 23])('confirms the local calendar date at hour %i', hour => {
  const { nativeProps, onConfirm } = renderPicker();

  nativeProps.onConfirm?.(new Date(2026, 2, 7, hour, 30));

  expect(onConfirm).toHaveBeenCalledWith('2026-03-07');
});
