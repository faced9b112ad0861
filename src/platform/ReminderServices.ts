import type { ComponentType, ReactElement } from 'react';

export interface Reminder {
  date: Date;
  title: string;
  body: string;
  surnameId: number;
}

/** `channelName` is the translated name of the reminders in Android's notification settings. */
export interface ReminderNotifier {
  hasPermission: () => Promise<boolean>;
  /** Shows the system prompt where it may still be shown. Resolves to false on denial. */
  requestPermission: (channelName: string) => Promise<boolean>;
  /** Makes `reminders` the only pending notifications. */
  replaceReminders: (reminders: readonly Reminder[], channelName: string) => Promise<void>;
  /**
   * Calls `listener` once for each pressed notification, including the one that launched the app,
   * with its unvalidated `surnameId`. Returns the unsubscribe function.
   */
  subscribeToPresses: (listener: (surnameId: unknown) => void) => () => void;
}

export interface TimePickerProps {
  label: string;
  /** A BCP 47 language tag. */
  locale: string;
  accentColor: string;
  /** Only the local hour and minute are significant. */
  value: Date;
  onChange: (value: Date) => void;
  /** Renders the button that opens the picker, on a platform where the picker is a dialog. */
  renderButton: (timeText: string, openDialog: () => void) => ReactElement;
}

export interface ReminderServices {
  notifier: ReminderNotifier;
  /** A compact control that shows a time of day and opens the platform's picker. */
  TimePicker: ComponentType<TimePickerProps>;
}
