import { screen } from '@testing-library/react-native';

import { SOURCES } from '@/catalog/sources';
import { createTestServices } from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';

test('the credits show the version of the app', async () => {
  const services = { ...createTestServices(), appInfo: { version: '2.3.4', links: {} } };

  await renderApp({ path: 'credits', services });

  expect(screen.getByText('Version 2.3.4')).toBeVisible();
});

test('the credits name the licences of the English and stroke data', async () => {
  await renderApp({ path: 'credits' });

  expect(screen.getByText('CC BY-SA 4.0')).toBeVisible();
  expect(screen.getByText('Arphic Public License')).toBeVisible();
});

test('the expanded groups list each source', async () => {
  const { user } = await renderApp({ path: 'credits' });

  for (const button of screen.getAllByRole('button', { name: /^Show all/ }))
    await user.press(button);

  const missingSources = Object.values(SOURCES).filter(
    ({ title }) => screen.queryAllByText(title.en).length === 0,
  );
  expect(missingSources).toEqual([]);
});

test('a licence row opens the full text', async () => {
  const { user } = await renderApp({ path: 'credits' });

  await user.press(await screen.findByLabelText('SIL Open Font License (OFL)'));

  expect(screen.getByText(/PERMISSION & CONDITIONS/)).toBeVisible();
});
