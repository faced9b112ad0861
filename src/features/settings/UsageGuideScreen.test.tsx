import { screen } from '@testing-library/react-native';

import { getSurnameId } from '@dev/getSurnameId';
import { renderApp } from '@dev/testing/renderApp';

async function openTopicDestination(title) {
  const { user } = await renderApp({
    path: 'guide/usage',
    settings: { mySurnameId: getSurnameId('陈') },
  });
  await user.press(screen.getByRole('button', { name: title }));
  await user.press(screen.getByRole('button', { name: `Try it, ${title}` }));
}

test('a topic about a tab opens that tab', async () => {
  await openTopicDestination('Favourites and lists');

  expect(screen.getByRole('tab', { name: 'Favourites' })).toBeSelected();
});

test('a topic that needs a surname opens My surname', async () => {
  await openTopicDestination('Read and listen');

  expect(await screen.findByRole('heading', { name: '陈 Chén' })).toBeVisible();
});
