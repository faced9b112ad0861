import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { renderApp } from '@dev/testing/renderApp';

async function renderChart(chartName) {
  const app = await renderApp({ path: 'stats' });
  await app.user.press(screen.getByRole('radio', { name: chartName }));
  return app;
}

test.each([
  ['a bar', 'Population', /^李 Lǐ, 93.4 million people/, '李 Lǐ'],
  ['a bar', 'Bands', /^Top 10, 10 surnames/, 'Top 10'],
  ['a slice', 'Elements', /^Wood, \d+%/, 'Wood'],
  ['a legend row', 'Elements', /^Fire, \d+ surnames/, 'Fire'],
  ['a bar', 'Initials', /^Z, \d+ surnames/, 'Z'],
  ['a bar', 'Provinces', /^Fujian, \d+ surnames/, 'Fujian'],
])('%s of the %s chart opens what it counts', async (_kind, chartName, label, expectedHeading) => {
  const { user } = await renderChart(chartName);

  await user.press(screen.getByLabelText(label));

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
});

test('a chart states its source and the number of surnames without data', async () => {
  await renderChart('Provinces');

  expect(screen.getByText(/2013 ranking.* 567 surnames have no data/)).toBeVisible();
});

test('the English legend repeats the character of each slice', async () => {
  await renderChart('Elements');

  expect(screen.getByRole('button', { name: /^Fire, \d+ surnames/ })).toHaveTextContent(/^火 Fire/);
});

test('choosing another chart scrolls to the top', async () => {
  const { user } = await renderChart('Provinces');
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  await user.press(screen.getByRole('radio', { name: 'Initials' }));

  expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
});
