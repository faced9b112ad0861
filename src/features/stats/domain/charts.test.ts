import { buildChart } from './charts';

test.each([
  ['population', 967],
  ['element', 967],
  ['strokes', 967],
  ['pinyin', 967],
  ['province', 400],
])('the %s chart counts %i surnames', (name, expectedCount) => {
  const { items } = buildChart(name, 'simplified');

  expect(items.reduce((total, { value }) => total + value, 0)).toBe(expectedCount);
});

test('the rank chart starts with the population of 王', () => {
  expect(buildChart('rank', 'simplified').items[0]).toMatchObject({
    surnames: [{ hanzi: '王' }],
    value: 95_200_000,
  });
});

test('provinces are ordered by their number of surnames', () => {
  const values = buildChart('province', 'simplified').items.map(({ value }) => value);

  expect(values).toEqual([...values].sort((first, second) => second - first));
});
