import { screen } from '@testing-library/react-native';

import { changeAppState, renderApp } from '@dev/testing/renderApp';

async function readDailySurname(user) {
  await user.press(screen.getByRole('button', { name: /^Daily Surname/ }));
  await screen.findByRole('tab', { name: 'Origins' });
  await user.press(screen.getByRole('button', { name: 'Back' }));
}

test('acceptance 1: the streak continues on consecutive days', async () => {
  const { user } = await renderApp({ now: '2027-03-01T09:00' });
  await readDailySurname(user);

  jest.setSystemTime(new Date('2027-03-02T09:00'));
  await changeAppState('active');
  await readDailySurname(user);

  expect(screen.getByText('2-day streak')).toBeVisible();
});

test('acceptance 2: the streak resets after a missed day', async () => {
  const { user } = await renderApp({
    now: '2027-03-04T09:00',
    settings: { streak: { count: 2, lastDate: '2027-03-02' } },
  });

  await readDailySurname(user);

  expect(screen.getByText('1-day streak')).toBeVisible();
});
