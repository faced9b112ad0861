import { execFileSync } from 'node:child_process';

import { addDays } from 'date-fns/addDays';
import * as fc from 'fast-check';

import { formatLocalDate } from '@/platform/localDate';

import { computeStreak, getCurrentStreakCount } from './streak';

/** Runs in a child process, because a Jest test cannot change the time zone of its own process. */
function countStreakInTimeZone(timeZone, readTimes) {
  const script = `
    import { recordRead } from './src/user-data/reads';
    import { createEmptyUserData, getSetting } from './src/user-data/userData';
    const times = ${JSON.stringify(readTimes)}.map(Date.parse);
    const data = times.reduce((data, time) => recordRead(data, String(time), 1, time), createEmptyUserData());
    process.stdout.write(String(getSetting(data, 'streak').count));`;
  return Number(
    execFileSync('node_modules/.bin/tsx', ['--eval', script], {
      env: { ...process.env, TZ: timeZone },
    }),
  );
}

test('a second read on one day keeps the count', () => {
  expect(computeStreak({ count: 4, lastDate: '2027-01-08' }, '2027-01-08').count).toBe(4);
});

test('the streak is still shown on the day after the last read', () => {
  expect(getCurrentStreakCount({ count: 4, lastDate: '2026-12-31' }, '2027-01-01')).toBe(4);
});

test('the streak continues across a daylight saving change', () => {
  const readTimes = ['2027-03-27T00:10+01:00', '2027-03-28T23:50+02:00', '2027-03-29T00:10+02:00'];
  expect(countStreakInTimeZone('Europe/Berlin', readTimes)).toBe(3);
});

test('the streak counts local dates, not UTC dates', () => {
  expect(
    countStreakInTimeZone('America/New_York', ['2027-02-05T09:00-05:00', '2027-02-06T22:30-05:00']),
  ).toBe(2);
});

test('the count equals the length of the last run of consecutive days', () => {
  const dayOffsetsArbitrary = fc.array(fc.nat(30), { minLength: 1, maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(dayOffsetsArbitrary, (dayOffsets) => {
      const sortedOffsets = [...dayOffsets].sort((first, second) => first - second);
      const dates = sortedOffsets.map((offset) =>
        formatLocalDate(addDays(new Date(2028, 1, 15), offset)),
      );
      let expectedCount = 0;
      while (dayOffsets.includes(sortedOffsets.at(-1) - expectedCount)) expectedCount += 1;

      expect(dates.reduce(computeStreak, null).count).toBe(expectedCount);
    }),
    { seed: 967 },
  );
});
