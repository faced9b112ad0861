import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder, ReminderNotifier } from '../ReminderServices';

const CHANNEL_ID = 'daily-surname';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function createChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function hasPermission(): Promise<boolean> {
  // On Android, `status` reflects the app's notification switch and `granted` may not.
  const { status } = await Notifications.getPermissionsAsync();
  return status === 'granted' && !(await isChannelBlocked());
}

async function requestPermission(channelName: string): Promise<boolean> {
  // Android shows the prompt only after a channel exists.
  await createChannel(channelName);
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return hasPermission();
}

/** A calendar trigger keeps the local time after a change of time zone, but only iOS has one. */
function createTrigger(date: Date): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android') return { type: DATE, date, channelId: CHANNEL_ID };
  return {
    type: CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
  };
}

async function replaceReminders(
  reminders: readonly Reminder[],
  channelName: string,
): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (reminders.length === 0) return;

  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  await createChannel(channelName);
  for (const { date, title, body, surnameId } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { surnameId } },
      trigger: createTrigger(date),
    });
  }
}

function subscribeToPresses(listener: (surnameId: unknown) => void): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    listener(notification.request.content.data?.surnameId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export const notifier: ReminderNotifier = {
  hasPermission,
  requestPermission,
  replaceReminders,
  subscribeToPresses,
};
