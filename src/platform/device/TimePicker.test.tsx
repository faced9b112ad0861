import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Platform } from 'react-native';

import { TimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));

const pickDate = Platform.select({
  ios: (date) => fireEvent(screen.getByLabelText('Reminder time'), 'valueChange', {}, date),
  android: (date) => {
    fireEvent.press(screen.getByRole('button', { name: '20:30' }));
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date);
  },
});

test('the time that is picked in the native control reaches onChange', () => {
  const onChange = jest.fn();
  const pickedDate = new Date('2027-01-01T07:05');
  render(
    <TimePicker
      label="Reminder time"
      locale="en"
      value={new Date('2027-01-01T20:30')}
      onChange={onChange}
      renderButton={(timeText, openDialog) => <Button title={timeText} onPress={openDialog} />}
    />,
  );

  pickDate(pickedDate);

  expect(onChange).toHaveBeenCalledWith(pickedDate);
});
