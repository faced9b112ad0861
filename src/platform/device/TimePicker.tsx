import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';

import type { TimePickerProps } from '../ReminderServices';

/** Android's picker, which is a dialog. */
export function TimePicker({
  locale,
  value,
  onChange,
  renderButton,
}: TimePickerProps): ReactElement {
  const timeText = value.toLocaleTimeString(locale, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: getCalendars()[0].uses24hourClock ? 'h23' : 'h12',
  });

  return renderButton(timeText, () =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value,
      onValueChange: (_event, date) => onChange(date),
    }),
  );
}
