import { screen } from '@testing-library/react-native';

import { saveList } from '@/user-data/favourites';
import { createScopeSeed } from '@dev/studySeeds';
import { renderApp } from '@dev/testing/renderApp';

test('a favourites list chosen for study is restored after a relaunch', async () => {
  const { user, relaunchApp } = await renderApp({
    path: 'academy',
    addRecords: (data, now) => saveList(data, { id: 'family', name: 'Family' }, now),
  });
  await user.press(screen.getByRole('button', { name: 'What to study, Top 100 by population' }));

  await user.press(screen.getByRole('radio', { name: 'Family' }));
  await relaunchApp({ path: 'academy' });

  expect(screen.getByRole('button', { name: 'What to study, Family' })).toBeVisible();
});

test('a scope with too few marked lines says how to add more', async () => {
  await renderApp({ path: 'academy', settings: { studyScope: { kind: 'markedLines' } } });

  expect(screen.getByText(/Mark more lines in Recite/)).toBeVisible();
});

test('only a mode with too few eligible surnames has a warning', async () => {
  await renderApp({ path: 'academy', ...createScopeSeed([...'赵钱孙李周吴郑王陈肖']) });

  expect(screen.getByRole('button', { name: /Too few surnames: 9 of 10/ })).toHaveTextContent(
    /Classic chain/,
  );
});

test('the preview of the top 100 is in order of population', async () => {
  await renderApp({ path: 'academy' });

  expect(screen.getByText(/^王 李 张 刘 陈/)).toBeVisible();
});
