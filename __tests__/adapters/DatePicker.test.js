import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from '../../src/adapters/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props of the inline calendar on iOS, and the dialog's options on Android. */
function openPicker(onSelect) {
  render(
    <DatePicker
      isoDate="2027-01-08"
      renderSheet={calendar => calendar}
      onSelect={onSelect}
      onClose={jest.fn()}
    />,
  );
  return Platform.OS === 'ios'
    ? screen.UNSAFE_getByType('DateTimePicker').props
    : DateTimePickerAndroid.open.mock.lastCall[0];
}

test('opens at local midnight of isoDate', () => {
  expect(openPicker().value).toEqual(new Date(2027, 0, 8));
});

test.each([0, 23])('reports 1 June picked at %d:15 as 1 June', hours => {
  const onSelect = jest.fn();

  openPicker(onSelect).onValueChange({}, new Date(2027, 5, 1, hours, 15));

  expect(onSelect).toHaveBeenCalledWith('2027-06-01');
});
