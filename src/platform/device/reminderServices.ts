import type { ReminderServices } from '../ReminderServices';

export const reminderServices: ReminderServices = {};
