import { screen } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';

test('an invalid link offers Home', async () => {
  const { user } = await renderApp({ path: 'surname/9999' });

  await user.press(screen.getByRole('button', { name: 'Back to Home' }));

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('an invalid link offers Search', async () => {
  const { user } = await renderApp({ path: 'surname/猫' });

  await user.press(screen.getByRole('button', { name: 'Search surnames' }));

  expect(screen.getByRole('searchbox')).toBeVisible();
});
