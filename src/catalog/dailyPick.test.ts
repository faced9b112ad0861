import { selectDailyPick } from './dailyPick';

test('a day without an occasion uses the index (dayOfYear × 37) mod 967', () => {
  // 1 March 2027 is day 60, which gives index 286.
  expect(selectDailyPick('2027-03-01')).toMatchObject({ surname: { id: 287 }, occasion: null });
});

test.each(['2027-06-09', '2028-05-28'])('the Dragon Boat Festival on %s picks 屈', (date) => {
  expect(selectDailyPick(date).surname.hanzi).toBe('屈');
});

test.each([
  ['2027-01-04', '冬至'],
  ['2027-01-05', '小寒'],
  ['2060-12-31', '冬至'],
  ['1999-04-10', '清明'],
  ['2080-02-29', '雨水'],
])('%s is in the solar term %s', (date, expectedName) => {
  expect(selectDailyPick(date).solarTerm.name.hans).toBe(expectedName);
});
