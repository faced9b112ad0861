import { screen } from '@testing-library/react-native';

import { putRecords } from '@/user-data/userData';
import { getSurnameId } from '@dev/getSurnameId';
import { listSurnameLabels } from '@dev/testing/listSurnameLabels';
import { renderApp } from '@dev/testing/renderApp';

function renderProgress() {
  const records = Object.entries({ 赵: 'new', 钱: 'known', 孙: 'mastered' }).map(
    ([name, state]) => ({ surnameId: getSurnameId(name), state, review: null }),
  );
  return renderApp({
    path: 'progress',
    addRecords: (data, now) => putRecords(data, 'progress', records, now),
  });
}

test('the list has the known and the mastered surnames', async () => {
  await renderProgress();

  expect(listSurnameLabels()).toEqual(['钱 Qián', '孙 Sūn']);
});

test('the Mastered filter omits the known surnames', async () => {
  const { user } = await renderProgress();

  await user.press(screen.getByRole('radio', { name: 'Mastered' }));

  expect(listSurnameLabels()).toEqual(['孙 Sūn']);
});

test('Unmark mastered leaves the surname known', async () => {
  const { user } = await renderProgress();

  await user.press(screen.getByRole('button', { name: 'Unmark mastered, 孙' }));

  expect(screen.getByRole('button', { name: '孙 Sūn' })).toHaveTextContent(/Known/);
});

test('the empty state starts a flashcard round', async () => {
  const { user } = await renderApp({ path: 'progress' });

  await user.press(screen.getByRole('button', { name: 'Study flashcards' }));

  expect(screen.getByText('Card 1 of 10')).toBeVisible();
});
