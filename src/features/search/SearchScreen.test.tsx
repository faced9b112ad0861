import { act, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';

import { createLink } from '@/routes/paths';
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

  await user.press(await screen.findByRole('button', { name: '欧阳 Ōuyáng' }));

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

test.each([
  ['Jackie Chan', 'Possible surnames', '陈 Chén', 'Chan'],
  ['zhnag', 'Similar spellings', '张 Zhāng', 'Zhāng'],
])('%j is answered under the heading %j', async (query, heading, name, expectedHighlight) => {
  await renderApp({ path: `search?q=${query}` });
  await screen.findByRole('heading', { name: heading });

  const result = screen.getByRole('button', { name });
  expect(within(result).getByTestId('highlight')).toHaveTextContent(expectedHighlight);
});

test.each([
  ['Wong', '3 surnames'],
  ['xyzzy', 'No surname found'],
])('the result of %j is announced as %j', async (query, expectedMessage) => {
  await renderApp({ path: `search?q=${query}` });
  await screen.findAllByRole('heading');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedMessage);
});

test('a repeated link restores its query', async () => {
  const { user } = await renderApp({ path: 'search?q=Wong' });
  await user.paste(screen.getByRole('searchbox'), 'Lee');

  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(async () => listener({ url: createLink('search?q=Wong') }));

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('Wong');
});
