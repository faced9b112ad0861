import { formatHomeDate, formatLunarDate } from './formatHomeDate';

test.each([
  [1, '正月初一'],
  [10, '正月初十'],
  [11, '正月十一'],
  [20, '正月二十'],
  [21, '正月廿一'],
  [30, '正月三十'],
])('lunar day %i is written %s', (day, expected) => {
  expect(formatLunarDate({ month: 1, isLeapMonth: false, day }, 'simplified')).toBe(expected);
});

test('a leap month has its prefix', () => {
  expect(formatHomeDate('2025-07-25', 'zh-Hant', 'traditional')).toMatch(/閏六月初一$/);
});

test('a leap month is named in English', () => {
  expect(formatHomeDate('2025-07-25', 'en', 'english')).toMatch(/Leap lunar\smonth\s6,\sday\s1$/);
});

test('a date outside the calendar has no lunar part', () => {
  expect(formatHomeDate('2070-01-01', 'en', 'simplified')).toMatch(/^Wed,? 1 Jan$/);
});
