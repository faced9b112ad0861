import { screen } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';

test('a result says why it matched', async () => {
  await renderApp({ path: 'search?q=Chan' });

  expect(await screen.findByRole('button', { name: '陈 Chén' })).toHaveTextContent(
    /Chan in Cantonese/,
  );
});

test('a result opens its entry', async () => {
  const { user } = await renderApp({ path: 'search?q=Chan' });

  await user.press(await screen.findByRole('button', { name: '陈 Chén' }));

  expect(screen.getByRole('heading', { name: '陈 Chén' })).toBeVisible();
});

test('a compound that starts with the query is offered as a chip', async () => {
  const { user } = await renderApp({ path: 'search?q=欧' });

  await user.press(await screen.findByRole('button', { name: '欧阳' }));

  expect(screen.getByRole('heading', { name: '欧阳 Ōuyáng' })).toBeVisible();
});

test('an empty result links to Handwriting', async () => {
  const { user } = await renderApp({ path: 'search?q=xyzzy' });
  await screen.findByRole('heading', { name: 'No surname found' });

  await user.press(screen.getByRole('button', { name: 'Draw the character' }));

  expect(await screen.findByRole('heading', { name: 'Handwriting' })).toBeVisible();
});

test('an example fills the search field', async () => {
  const { user } = await renderApp({ path: 'search' });

  await user.press(screen.getByRole('button', { name: 'An English meaning, forest' }));

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('forest');
});

test('Retry loads the search index after a failed read', async () => {
  const { user, services } = await renderApp();
  services.assets.readText.mockRejectedValueOnce(new Error('Read failed'));
  await user.press(screen.getByRole('button', { name: 'Search' }));
  await user.type(screen.getByRole('searchbox'), '陈');

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('button', { name: '陈 Chén' })).toBeVisible();
});
