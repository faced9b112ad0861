import type { Reminder, ReminderServices } from '@/platform/ReminderServices';

import { TimePicker } from './TimePicker';

const pressListeners = new Set<(surnameId: number) => void>();
let timeoutId: number | undefined;

function showNotification({ title, body, surnameId }: Reminder): void {
  new Notification(title, { body }).addEventListener('click', () =>
    pressListeners.forEach((listener) => listener(surnameId)),
  );
}

/** Shows the next reminder as a browser notification, while the page stays open. */
export const reminderServices: ReminderServices = {
  TimePicker,
  notifier: {
    hasPermission: async () =>
      (await navigator.permissions.query({ name: 'notifications' })).state === 'granted',
    requestPermission: async () => (await Notification.requestPermission()) === 'granted',
    replaceReminders: async ([nextReminder]) => {
      window.clearTimeout(timeoutId);
      if (!nextReminder) return;
      const delayMs = nextReminder.date.getTime() - Date.now();
      timeoutId = window.setTimeout(() => showNotification(nextReminder), delayMs);
    },
    subscribeToPresses: (listener) => {
      pressListeners.add(listener);
      return () => void pressListeners.delete(listener);
    },
  },
};
