import { screen } from '@testing-library/react-native';

import { advanceTime, changeAppState, renderApp } from '@dev/testing/renderApp';

import { TASK_DELAY_MS } from './useDeferredTask';

function loadPublishedContent({ widgets }, name) {
  const [source] = widgets.updateWidgets.mock.lastCall;
  return source.loadContent(name);
}

test('widgets are not updated during start-up', async () => {
  const { services } = await renderApp();

  expect(services.widgets.updateWidgets).not.toHaveBeenCalled();
});

test('a pending update runs when the app leaves the foreground', async () => {
  const { services } = await renderApp();

  await changeAppState('background');

  expect(services.widgets.updateWidgets).toHaveBeenCalledTimes(1);
});

test('a read updates the streak of the Progress widget', async () => {
  const { user, services } = await renderApp();
  await advanceTime(TASK_DELAY_MS);

  await user.press(screen.getByRole('button', { name: /^Daily Surname/ }));
  await advanceTime(TASK_DELAY_MS);

  expect(await loadPublishedContent(services, 'ProgressWidget')).toMatchObject({
    caption: '1-day streak',
  });
});

test('a change of language updates the widgets', async () => {
  const { user, services } = await renderApp({ settings: { hasCompletedOnboarding: false } });
  await advanceTime(TASK_DELAY_MS);

  await user.press(screen.getByRole('radio', { name: '繁體中文' }));
  await advanceTime(TASK_DELAY_MS);

  expect(await loadPublishedContent(services, 'ProgressWidget')).toMatchObject({
    title: '學習進度',
  });
});

test('a setting that no widget shows causes no update', async () => {
  const { user, services } = await renderApp({ path: 'browse' });
  await advanceTime(TASK_DELAY_MS);

  await user.press(screen.getByRole('radio', { name: 'Elements' }));
  await advanceTime(TASK_DELAY_MS);

  expect(services.widgets.updateWidgets).toHaveBeenCalledTimes(1);
});
