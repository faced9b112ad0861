import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getSurnameId } from '@dev/getSurnameId';
import { seedLists } from '@dev/seedRecords';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

const CHEN_PATH = `surname/${getSurnameId('陈')}`;

async function removeFavourite() {
  const app = await renderApp({ path: CHEN_PATH, addRecords: seedLists([{ surnames: ['陈'] }]) });
  await app.user.press(screen.getByRole('button', { name: 'Remove from favourites' }));
  return app;
}

test('a bookmarked surname is in Favourites after a relaunch', async () => {
  const { user, relaunchApp } = await renderApp({ path: CHEN_PATH });

  await user.press(screen.getByRole('button', { name: 'Add to favourites' }));
  await relaunchApp({ path: 'favourites' });

  expect(screen.getByRole('button', { name: '陈 Chén' })).toBeVisible();
});

test('screen readers announce the removal of a favourite', async () => {
  await removeFavourite();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Removed from favourites',
  );
});

test('Undo expires after 5 s', async () => {
  await removeFavourite();

  await advanceTime(5000);

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('Undo still works after a relaunch within 5 s', async () => {
  const { user, relaunchApp } = await removeFavourite();

  await relaunchApp({ path: 'favourites' });
  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(screen.getByRole('button', { name: '陈 Chén' })).toBeVisible();
});

test('Add to list adds the surname to only the chosen list', async () => {
  const { user } = await renderApp({
    path: CHEN_PATH,
    addRecords: seedLists([{ name: 'Family' }]),
  });

  await user.press(screen.getByRole('button', { name: 'Add to list' }));
  await user.press(screen.getByRole('checkbox', { name: 'Family' }));

  expect(screen.getByRole('checkbox', { name: 'Family' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'My favourites' })).not.toBeChecked();
});

test('a list that is created from Detail contains the surname', async () => {
  const { user } = await renderApp({ path: CHEN_PATH });
  await user.press(screen.getByRole('button', { name: 'Add to list' }));
  await user.press(screen.getByRole('button', { name: 'New list' }));

  fireEvent.changeText(screen.getByLabelText('List name'), 'Family');
  await user.press(screen.getByRole('button', { name: 'Create list' }));

  expect(screen.getByRole('checkbox', { name: 'Family' })).toBeChecked();
});
