import { screen } from '@testing-library/react-native';

import { putRecords } from '@/user-data/userData';
import { getSurnameId } from '@dev/getSurnameId';
import { renderApp } from '@dev/testing/renderApp';

const surnameId = getSurnameId('陈');

function openShortlist(givenNames, settings = {}) {
  const records = givenNames.map((givenName, addedAt) => ({ surnameId, givenName, addedAt }));
  return renderApp({
    path: 'naming/shortlist',
    settings,
    addRecords: (data, now) => putRecords(data, 'shortlist', records, now),
  });
}

test('a bookmarked name is in the shortlist after a relaunch', async () => {
  const { user, relaunchApp } = await renderApp({ path: `naming?surnameId=${surnameId}` });
  const [button] = screen.getAllByLabelText(/to shortlist$/);
  const [, name] = button.props.accessibilityLabel.split(' ');

  await user.press(button);
  await relaunchApp({ path: 'naming/shortlist' });

  expect(screen.getByRole('heading', { name })).toBeVisible();
});

test('the newest name is first', async () => {
  await openShortlist(['思齐', '云帆']);

  expect(screen.getAllByRole('heading', { name: /^陈/ })[0]).toHaveTextContent('陈云帆');
});

test('a stored name follows the script', async () => {
  await openShortlist(['云帆'], { uiLanguage: 'zh-Hant' });

  expect(screen.getByRole('heading', { name: '陳雲帆' })).toBeVisible();
});

test('removing the last name shows the empty state', async () => {
  const { user } = await openShortlist(['云帆']);

  await user.press(screen.getByRole('button', { name: 'Remove 陈云帆 from shortlist' }));

  expect(screen.getByText('No names yet')).toBeVisible();
});

test('Undo restores a removed name', async () => {
  const { user } = await openShortlist(['云帆']);
  await user.press(screen.getByRole('button', { name: 'Remove 陈云帆 from shortlist' }));

  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(screen.getByRole('heading', { name: '陈云帆' })).toBeVisible();
});

test('a name that was removed from the list keeps a card that says it has no details', async () => {
  await openShortlist(['远朋']);

  expect(screen.root).toHaveTextContent(/陈远朋.*This app version has no details for this name/);
});

test('an imported name that the list lacks can be removed', async () => {
  const { user, readStoredData } = await openShortlist(['爨宝']);

  await user.press(screen.getByRole('button', { name: 'Remove 陈爨宝 from shortlist' }));

  expect((await readStoredData()).shortlist.size).toBe(0);
});

test('an imported name that the list lacks follows the script', async () => {
  await openShortlist(['宝龙'], { uiLanguage: 'zh-Hant' });

  expect(screen.getByRole('heading', { name: '陳寶龍' })).toBeVisible();
});

test('Find names returns to Naming with its surname', async () => {
  const { user } = await renderApp({ path: `naming?surnameId=${surnameId}` });
  await user.press(screen.getByRole('button', { name: 'Shortlist' }));

  await user.press(screen.getByRole('button', { name: 'Find names' }));

  expect(screen.getByRole('button', { name: 'Change surname, 陈 Chén' })).toBeVisible();
});
