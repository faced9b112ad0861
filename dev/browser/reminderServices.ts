import type { ReminderServices } from '@/platform/ReminderServices';

export const reminderServices: ReminderServices = {};
