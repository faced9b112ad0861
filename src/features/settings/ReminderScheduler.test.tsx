import { act, fireEvent, screen } from '@testing-library/react-native';

import { getSurnameId } from '@dev/getSurnameId';
import { createTestServices } from '@dev/testing/createTestServices';
import { advanceTime, changeAppState, renderApp } from '@dev/testing/renderApp';
import { isSwitchOn, setSwitch } from '@dev/testing/switches';

const SCHEDULING_DELAY_MS = 2000;

async function openSettings(notifyTime) {
  const app = await renderApp({
    path: 'settings',
    now: '2027-01-08T07:00',
    settings: { notifyTime },
  });
  await advanceTime(SCHEDULING_DELAY_MS);
  return { ...app, notifier: app.services.notifier };
}

async function setReminderSwitch(isOn) {
  await setSwitch('Daily reminder', isOn);
  await advanceTime(SCHEDULING_DELAY_MS);
}

test('start-up does not schedule reminders', async () => {
  const { services } = await renderApp({ settings: { notifyTime: '08:30' } });

  expect(services.notifier.replaceReminders).not.toHaveBeenCalled();
});

test('turning the reminder on schedules 60 days', async () => {
  const { notifier } = await openSettings(null);

  await setReminderSwitch(true);

  expect(notifier.pendingReminders).toHaveLength(60);
});

test('turning the reminder off cancels each notification', async () => {
  const { notifier } = await openSettings('08:30');

  await setReminderSwitch(false);

  expect(notifier.replaceReminders).toHaveBeenLastCalledWith([], 'Daily reminder');
});

test('turning the reminder off and on keeps its time', async () => {
  await openSettings('20:15');

  await setReminderSwitch(false);
  await setReminderSwitch(true);

  expect(screen.getByLabelText('Reminder time')).toHaveDisplayValue('20:15');
});

test('a new time takes effect when the app enters the background at once', async () => {
  const { notifier } = await openSettings('08:30');

  fireEvent.changeText(screen.getByLabelText('Reminder time'), '20:15');
  await changeAppState('background');

  expect(notifier.pendingReminders[0].date).toEqual(new Date('2027-01-08T20:15'));
});

test('a change of language rewrites the reminders', async () => {
  const { user, notifier } = await openSettings('08:30');

  await user.press(screen.getByRole('button', { name: 'Language, English' }));
  await user.press(screen.getByRole('radio', { name: '繁體中文' }));
  await advanceTime(SCHEDULING_DELAY_MS);

  expect(notifier.pendingReminders[0].title).toMatch(/^每日一姓/);
});

test('a return to the foreground after weeks refills the schedule', async () => {
  const { notifier } = await openSettings('08:30');

  jest.setSystemTime(new Date('2027-03-01T07:00'));
  await changeAppState('active');

  expect(notifier.pendingReminders.at(-1).date).toEqual(new Date('2027-04-29T08:30'));
});

test('an unchanged schedule is not written again', async () => {
  const { notifier } = await openSettings('08:30');

  await changeAppState('active');

  expect(notifier.replaceReminders).toHaveBeenCalledTimes(1);
});

test('a scheduling failure offers Retry', async () => {
  const { user, notifier } = await openSettings(null);
  notifier.replaceReminders.mockRejectedValueOnce(new Error('Simulated scheduling failure'));
  await setReminderSwitch(true);

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(notifier.pendingReminders).toHaveLength(60);
});

test('a denied permission turns the switch off', async () => {
  const { notifier } = await openSettings(null);
  notifier.isPermitted = false;

  await setReminderSwitch(true);

  expect(isSwitchOn('Daily reminder')).toBe(false);
});

test('a denied permission leads to the system settings', async () => {
  const { user, services, notifier } = await openSettings(null);
  notifier.isPermitted = false;
  await setReminderSwitch(true);

  await user.press(screen.getByRole('button', { name: 'Open Settings' }));

  expect(services.openSystemSettings).toHaveBeenCalled();
});

test('a permission granted in the system settings turns the reminder on', async () => {
  const { notifier } = await openSettings(null);
  notifier.isPermitted = false;
  await setReminderSwitch(true);

  notifier.isPermitted = true;
  await changeAppState('active');

  expect(isSwitchOn('Daily reminder')).toBe(true);
  expect(screen.queryByRole('button', { name: 'Open Settings' })).toBeNull();
});

test('a return to the foreground after a denial shows no second prompt', async () => {
  const { notifier } = await openSettings(null);
  notifier.isPermitted = false;
  await setReminderSwitch(true);

  await changeAppState('active');

  expect(notifier.requestPermission).toHaveBeenCalledTimes(1);
});

test('a revoked permission turns the switch off on return to the foreground', async () => {
  const { notifier } = await openSettings('08:30');
  notifier.isPermitted = false;

  await changeAppState('active');

  expect(isSwitchOn('Daily reminder')).toBe(false);
});

describe('a pressed notification', () => {
  async function expectChenAboveTab(user, tabName) {
    expect(await screen.findByRole('heading', { name: '陈 Chén' })).toBeVisible();
    await user.press(screen.getByRole('button', { name: 'Back' }));
    expect(screen.getByRole('tab', { name: tabName })).toBeSelected();
  }

  test('opens its surname above Home from a cold start', async () => {
    const services = createTestServices();
    services.notifier.pressNotification(getSurnameId('陈'));

    const { user } = await renderApp({ services });

    await expectChenAboveTab(user, 'Home');
  });

  test('opens its surname above the current screen while the app runs', async () => {
    const { user, notifier } = await openSettings('08:30');

    act(() => notifier.pressNotification(getSurnameId('陈')));

    await expectChenAboveTab(user, 'Settings');
  });

  test('is ignored when its surname id is invalid', async () => {
    const { notifier } = await openSettings('08:30');

    act(() => notifier.pressNotification(968));

    expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
  });
});
