import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { selectDailyPick } from '@/catalog/dailyPick';
import { recordRead } from '@/user-data/reads';
import { getSurnameId } from '@dev/getSurnameId';
import { listSurnameLabels } from '@dev/testing/listSurnameLabels';
import { advanceTime, changeAppState, renderApp } from '@dev/testing/renderApp';

function getDailyCard(date) {
  return screen.getByRole('button', {
    name: new RegExp(`^Daily Surname, ${selectDailyPick(date).surname.hanzi}`),
  });
}

function listDetailReads({ assets }) {
  return assets.readText.mock.calls.flat().filter((file) => file.includes('/detail/'));
}

test('start-up reads only the detail file of the daily surname', async () => {
  const { services } = await renderApp({ now: '2027-03-01T09:00' });

  expect(listDetailReads(services)).toEqual([
    expect.stringContaining(`/${selectDailyPick('2027-03-01').surname.id - 1}.dat`),
  ]);
});

test('start-up reads no detail file on a curated day', async () => {
  const { services } = await renderApp({ now: '2027-01-05T09:00' });

  expect(listDetailReads(services)).toEqual([]);
});

test.each([
  ['bilingual', /8 Jan · 腊月初一$/],
  ['en', /8 Jan · Lunar month 12, day 1$/],
])('the reading mode %s shows the date %s', async (readingMode, expectedText) => {
  await renderApp({ now: '2027-01-08T09:00', settings: { readingMode } });

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('the daily surname changes at midnight', async () => {
  await renderApp({ now: '2027-03-01T23:59' });

  await advanceTime(60_000);

  expect(getDailyCard('2027-03-02')).toBeVisible();
});

test('the daily surname changes on return to the foreground', async () => {
  await renderApp({ now: '2027-03-01T09:00' });
  await changeAppState('background');

  jest.setSystemTime(new Date('2027-03-03T09:00'));
  await changeAppState('active');

  expect(getDailyCard('2027-03-03')).toBeVisible();
});

test('the daily card shows the note of the current solar term', async () => {
  await renderApp({ now: '2027-01-08T09:00' });

  expect(screen.getByText(selectDailyPick('2027-01-08').solarTerm.note.en)).toBeVisible();
});

test('the streak shows 0 after a missed day', async () => {
  await renderApp({
    now: '2027-03-04T09:00',
    settings: { streak: { count: 9, lastDate: '2027-03-02' } },
  });

  expect(screen.getByText('0-day streak')).toBeVisible();
});

test('My surname opens its entry', async () => {
  const { user } = await renderApp({ settings: { mySurnameId: getSurnameId('陈') } });

  await user.press(screen.getByRole('button', { name: 'My surname, 陈 Chén' }));

  expect(await screen.findByRole('heading', { name: '陈 Chén' })).toBeVisible();
});

test('My surname can be chosen from Home', async () => {
  const { user } = await renderApp();

  await user.press(screen.getByRole('button', { name: 'My surname, Choose yours' }));
  await user.press(screen.getByRole('button', { name: '林 Lín' }));

  expect(screen.getByRole('button', { name: 'My surname, 林 Lín' })).toBeVisible();
});

test('recent reads list the last 10 surnames, newest first', async () => {
  const surnameIds = Array.from({ length: 11 }, (_, index) => index + 1);
  await renderApp({
    addRecords: (data, now) =>
      surnameIds.reduce((result, id) => recordRead(result, `read-${id}`, id, now + id), data),
  });

  expect(
    listSurnameLabels()
      .map((label) => label[0])
      .join(''),
  ).toBe('褚陈冯王郑吴周李孙钱');
});

test('Continue browsing opens the bucket of the last browsed surname', async () => {
  const { user } = await renderApp({ settings: { browseDimension: 'strokes' } });
  await user.press(screen.getByRole('tab', { name: 'Browse' }));
  await user.press(screen.getByRole('button', { name: '王 Wáng' }));
  await user.press(screen.getByRole('button', { name: 'Back' }));
  await user.press(screen.getByRole('tab', { name: 'Home' }));

  await user.press(screen.getByText('4 strokes · 王 Wáng'));

  expect(screen.getByRole('heading', { name: '4 strokes' })).toBeVisible();
});

test('the shortcut section is absent when there are no shortcuts', async () => {
  await renderApp({ settings: { shortcuts: [] } });

  expect(screen.queryByRole('heading', { name: 'Shortcuts' })).toBeNull();
});

test('a press on the active tab scrolls to the top', async () => {
  const { user } = await renderApp();
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  await user.press(screen.getByRole('tab', { name: 'Home' }));

  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});
