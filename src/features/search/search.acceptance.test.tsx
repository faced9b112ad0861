import { screen, within } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';

test('acceptance 4: a traditional form finds the simplified entry, highlighted', async () => {
  const { user } = await renderApp();
  await user.press(screen.getByRole('button', { name: 'Search' }));

  await user.type(screen.getByRole('searchbox'), '陳');

  const result = await screen.findByRole('button', { name: '陈 Chén' });
  expect(within(result).getByTestId('highlight')).toHaveTextContent('陳');
});
