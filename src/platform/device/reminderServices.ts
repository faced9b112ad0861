import type { ReminderServices } from '../ReminderServices';
import { notifier } from './notifier';
import { TimePicker } from './TimePicker';

export const reminderServices: ReminderServices = { notifier, TimePicker };
