import { screen } from '@testing-library/react-native';

import { SOURCES } from '@/catalog/sources';
import { createTestServices } from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';

test('the credits show the version of the app', async () => {
  const services = { ...createTestServices(), appInfo: { version: '2.3.4', links: {} } };

  await renderApp({ path: 'credits', services });

  expect(screen.getByText('Version 2.3.4')).toBeVisible();
});

test.each([
  ['English data', /CC-CEDICTEnglish meanings[^.]+\.CC BY-SA 4\.0/],
  ['stroke data', /Arphic Public License© 1999 Arphic Technology/],
])('the %s is credited with its licence', async (_name, expectedPattern) => {
  await renderApp({ path: 'credits' });

  expect(screen.root).toHaveTextContent(expectedPattern);
});

test('a collapsed group shows its most cited sources', async () => {
  await renderApp({ path: 'credits' });

  expect(screen.getByText(SOURCES.tongzhi.title.en)).toBeVisible();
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

test('the licence of a library includes its copyright notice', async () => {
  const { user } = await renderApp({ path: 'credits' });

  await user.press(await screen.findByLabelText('ISC License'));

  expect(screen.getByText(/Copyright .* Mike Bostock/)).toBeVisible();
});
