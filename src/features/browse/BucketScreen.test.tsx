import { screen } from '@testing-library/react-native';

import { listSurnameLabels } from '@dev/testing/listSurnameLabels';
import { renderApp } from '@dev/testing/renderApp';

test('a bucket lists its surnames', async () => {
  const { user } = await renderApp({ path: 'browse', settings: { browseDimension: 'population' } });

  await user.press(screen.getByRole('button', { name: 'Top 10, 10 surnames' }));

  expect(
    listSurnameLabels()
      .map((label) => label[0])
      .join(''),
  ).toBe('王李张刘陈杨黄吴赵周');
});

test.each([
  ['List', /1st by population · king/],
  ['Cards', /4 strokes/],
])('the %s layout describes each surname', async (layout, description) => {
  const { user } = await renderApp({ path: 'browse/population/top10' });

  await user.press(screen.getByRole('button', { name: 'Layout' }));
  await user.press(screen.getByRole('radio', { name: layout }));

  expect(await screen.findByRole('button', { name: '王 Wáng' })).toHaveTextContent(description);
});

test('an empty bucket offers a way back to Browse', async () => {
  const { user } = await renderApp({ path: 'browse/strokes/64' });

  await user.press(screen.getByRole('button', { name: 'Browse all groups' }));

  expect(screen.getByRole('heading', { name: 'Browse' })).toBeVisible();
});

test.each([
  ['list', '1st by population · king'],
  ['card', 'king, 1st by population, Earth, 4 strokes, From a title or birth order'],
])('the %s layout gives its description to a screen reader', async (browseLayout, expectedHint) => {
  await renderApp({ path: 'browse/population/top10', settings: { browseLayout } });

  expect(screen.getByLabelText('王 Wáng')).toHaveProp('accessibilityHint', expectedHint);
});
