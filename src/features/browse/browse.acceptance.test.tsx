import { screen } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';

test('acceptance 12: Browse reopens on the last dimension after a relaunch', async () => {
  const { user, relaunchApp } = await renderApp();
  await user.press(screen.getByRole('tab', { name: 'Browse' }));
  await user.press(screen.getByRole('radio', { name: 'Elements' }));

  await relaunchApp();
  await user.press(screen.getByRole('tab', { name: 'Browse' }));

  expect(screen.getByRole('radio', { name: 'Elements' })).toBeChecked();
  expect(screen.getByRole('button', { name: /^Wood, \d+ surnames/ })).toBeVisible();
});
