import { formatPopulation } from './formatPopulation';

test.each([
  [61_300_000, 'en', '61.3 million'],
  [540_000, 'en', '540,000'],
  [61_300_000, 'zh-Hans', '6130 万'],
  [156_000, 'zh-Hant', '15.6 萬'],
])('a population of %i in %s is %s', (count, language, expected) => {
  expect(formatPopulation(count, language)).toBe(expected);
});
