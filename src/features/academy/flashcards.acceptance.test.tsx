import { screen } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';

test('acceptance 3: Known marks a flashcard known, not mastered, and raises the Known count', async () => {
  const { user } = await renderApp();
  expect(screen.getByRole('button', { name: /^Known 0 \/ 967/ })).toBeVisible();
  await user.press(screen.getByRole('button', { name: 'Academy' }));
  await user.press(screen.getByRole('button', { name: /^Flashcards/ }));

  await user.press(screen.getByRole('button', { name: 'Known' }));

  await user.press(screen.getByRole('button', { name: 'Leave round' }));
  await user.press(screen.getByRole('button', { name: 'Back' }));
  await user.press(screen.getByRole('button', { name: /^Known 1 \/ 967/ }));
  expect(screen.getByText('Known · due later today')).toBeVisible();
  expect(screen.getByText('0 mastered')).toBeVisible();
});
