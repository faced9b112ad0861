import { useReminderPress } from './hooks/useReminderPress';
import { useReminderSchedule } from './hooks/useReminderSchedule';

/** Must follow the root navigator in the tree, so that it can navigate on mount. */
export function ReminderScheduler(): null {
  useReminderSchedule();
  useReminderPress();
  return null;
}
