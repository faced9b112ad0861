import { createElement } from 'react';
import { TextInput } from 'react-native';

import { formatLocalTime, setLocalTime } from '@/platform/localTime';
import type { Reminder, TimePickerProps } from '@/platform/ReminderServices';

/** A text field whose value is HH:mm. */
function TimePicker({ label, value, onChange }: TimePickerProps) {
  return createElement(TextInput, {
    'aria-label': label,
    value: formatLocalTime(value),
    onChangeText: (time) => onChange(setLocalTime(value, time)),
  });
}

function createNotifier() {
  let pressListener: ((surnameId: unknown) => void) | null = null;
  const launchSurnameIds: unknown[] = [];

  const notifier = {
    isPermitted: true,
    pendingReminders: [] as readonly Reminder[],
    hasPermission: jest.fn(async () => notifier.isPermitted),
    requestPermission: jest.fn(async () => notifier.isPermitted),
    replaceReminders: jest.fn(async (reminders: readonly Reminder[]) => {
      notifier.pendingReminders = reminders;
    }),
    subscribeToPresses(listener: (surnameId: unknown) => void) {
      pressListener = listener;
      launchSurnameIds.splice(0).forEach((surnameId) => listener(surnameId));
      return () => {
        pressListener = null;
      };
    },
    /** Before the app renders, this simulates the press that launches it. */
    pressNotification(surnameId: unknown) {
      if (pressListener) pressListener(surnameId);
      else launchSurnameIds.push(surnameId);
    },
  };
  return notifier;
}

export function createReminderServices() {
  return { notifier: createNotifier(), TimePicker };
}
