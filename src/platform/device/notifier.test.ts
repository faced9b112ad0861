import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifier } from './notifier';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER = { date: new Date('2027-01-09T08:30'), title: '陈', body: 'Chén', surnameId: 10 };
const RESPONSE = { notification: { request: { content: { data: { surnameId: 10 } } } } };

beforeEach(() => {
  Object.values(Notifications)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
});

test('a reminder is scheduled with the trigger type of the platform', async () => {
  await notifier.replaceReminders([REMINDER], 'Daily reminder');

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: '陈', body: 'Chén', sound: true, data: { surnameId: 10 } },
    trigger: Platform.select({
      ios: { type: 'calendar', year: 2027, month: 1, day: 9, hour: 8, minute: 30 },
      android: { type: 'date', date: REMINDER.date, channelId: 'daily-surname' },
    }),
  });
});

test('an empty schedule cancels the pending notifications', async () => {
  await notifier.replaceReminders([], 'Daily reminder');

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
});

test('only Android creates a channel before the permission prompt', async () => {
  let channelCount;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
  });

  await notifier.requestPermission('Daily reminder');

  expect(channelCount).toBe(Platform.select({ ios: 0, android: 1 }));
});

test('a denied status overrides a granted runtime permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: true });

  expect(await notifier.requestPermission('Daily reminder')).toBe(false);
});

test('a blocked channel revokes the permission only on Android', async () => {
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  });

  expect(await notifier.hasPermission()).toBe(Platform.select({ ios: true, android: false }));
});

test('a press while the app runs reaches the listener', () => {
  const listener = jest.fn();
  notifier.subscribeToPresses(listener);

  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](RESPONSE);

  expect(listener.mock.calls).toEqual([[10]]);
});

test('the press that launched the app reaches only the first subscription', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();

  notifier.subscribeToPresses(listener);
  notifier.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([[10]]);
});
