import { screen } from '@testing-library/react-native';

import { resolveLink } from '@/navigation/resolveLink';
import { getSurnameId } from '@dev/getSurnameId';
import { renderApp } from '@dev/testing/renderApp';

import { listGuideGroups } from './domain/guideTopics';

async function expandTopic(title) {
  const { user } = await renderApp({
    path: 'guide/usage',
    settings: { mySurnameId: getSurnameId('陈') },
  });
  await user.press(screen.getByRole('button', { name: title }));
  return user;
}

async function openTopicScreen(title) {
  const user = await expandTopic(title);
  await user.press(screen.getByRole('button', { name: `Try it, ${title}` }));
}

test('a pressed topic is expanded', async () => {
  await expandTopic('Notes');

  expect(screen.getByRole('button', { name: 'Notes' })).toBeExpanded();
});

test('a topic about a tab opens that tab', async () => {
  await openTopicScreen('Favourites and lists');

  expect(screen.getByRole('tab', { name: 'Favourites' })).toBeSelected();
});

test('a topic that needs a surname opens My surname', async () => {
  await openTopicScreen('Read and listen');

  expect(await screen.findByRole('heading', { name: '陈 Chén' })).toBeVisible();
});

test('the path of each topic resolves to a screen', () => {
  const topics = listGuideGroups(1).flatMap((group) => group.topics);

  expect(topics.filter(({ path }) => resolveLink(path, {}).name === 'NotFound')).toEqual([]);
});
