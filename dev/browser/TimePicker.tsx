import type { ReactElement } from 'react';

import { useTheme } from '@/design-system/theme/ThemeContext';
import { RADII, TOUCH_TARGET_SIZE } from '@/design-system/tokens/layout';
import { formatLocalTime, setLocalTime } from '@/platform/localTime';
import type { TimePickerProps } from '@/platform/ReminderServices';

export function TimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <input
      type="time"
      aria-label={label}
      value={formatLocalTime(value)}
      onChange={({ target }) => {
        if (target.value !== '') onChange(setLocalTime(value, target.value));
      }}
      style={{
        height: TOUCH_TARGET_SIZE,
        padding: '0 8px',
        border: 0,
        borderRadius: RADII.sm,
        background: colors.backgroundMuted,
        color: colors.foreground,
        font: '15px sans-serif',
      }}
    />
  );
}
