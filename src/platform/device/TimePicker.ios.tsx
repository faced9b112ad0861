import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import type { TimePickerProps } from '../ReminderServices';

/** The library supports `locale` only for the spinner, so this picker follows the device locale. */
export function TimePicker({ label, accentColor, value, onChange }: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="compact"
      accessibilityLabel={label}
      accentColor={accentColor}
      value={value}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}
