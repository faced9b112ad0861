import { screen } from '@testing-library/react-native';

import { recordRead } from '@/user-data/reads';
import { getSurnameId } from '@dev/getSurnameId';
import { confirmClear } from '@dev/testing/dataHubActions';
import { renderApp } from '@dev/testing/renderApp';

function renderHistory(...readTimes) {
  return renderApp({
    path: 'history',
    now: '2027-01-08T09:00',
    addRecords: (data) =>
      readTimes.reduce(
        (result, time, index) =>
          recordRead(result, `read-${index}`, getSurnameId('陈'), new Date(time).getTime()),
        data,
      ),
  });
}

test('reads are grouped by local day, most recent first', async () => {
  await renderHistory(
    '2026-12-31T12:00',
    '2027-01-08T00:00',
    '2027-01-07T23:59',
    '2027-01-02T12:00',
  );

  const [, ...dayHeadings] = screen.getAllByRole('heading');

  expect(dayHeadings.map(({ children }) => children.join(''))).toEqual([
    'Today',
    'Yesterday',
    'Sat 2 Jan',
    'Thu, 31 Dec 2026',
  ]);
});

test('reads of one surname on one day share a row with the last time and the count', async () => {
  await renderHistory('2027-01-08T07:00', '2027-01-08T08:30');

  expect(screen.getByRole('button', { name: '陈 Chén' })).toHaveTextContent(/8:30.* · 2 reads/);
});

test('a row opens its surname', async () => {
  const { user } = await renderHistory('2027-01-08T07:00');

  await user.press(screen.getByRole('button', { name: '陈 Chén' }));

  expect(await screen.findByRole('tab', { name: 'Origins' })).toBeVisible();
});

test('clearing the history shows the empty state', async () => {
  await confirmClear(await renderHistory('2027-01-08T07:00'), 'Clear history');

  expect(screen.getByRole('heading', { name: 'Your history starts here' })).toBeVisible();
});

test('the empty state leads to Browse', async () => {
  const { user } = await renderHistory();

  await user.press(screen.getByRole('button', { name: 'Browse surnames' }));

  expect(await screen.findByRole('heading', { name: 'Browse' })).toBeVisible();
});
