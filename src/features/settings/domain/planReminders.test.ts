import { selectDailyPick } from '@/catalog/dailyPick';
import { createI18n } from '@/i18n/createI18n';
import { countDaysBetween, formatLocalDate } from '@/platform/localDate';
import { formatLocalTime } from '@/platform/localTime';
import { resolveReadingPreferences } from '@/user-data/readingPreferences';
import { createEmptyUserData } from '@/user-data/userData';

import { planReminders } from './planReminders';

function planRemindersAt(now) {
  const preferences = resolveReadingPreferences(createEmptyUserData(), 'en');
  return planReminders(createI18n('en'), preferences, '08:30', new Date(now).getTime());
}

test.each([
  ['2027-03-01T08:29', '2027-03-01T08:30'],
  ['2027-03-01T08:30', '2027-03-02T08:30'],
])('at %s the first reminder is at %s', (now, expectedDate) => {
  expect(planRemindersAt(now)[0].date).toEqual(new Date(expectedDate));
});

test('the reminders are at the same local time on 60 consecutive days', () => {
  const schedule = planRemindersAt('2027-03-01T00:10').map(({ date }) => [
    countDaysBetween('2027-03-01', formatLocalDate(date)),
    formatLocalTime(date),
  ]);

  expect(schedule).toEqual(Array.from({ length: 60 }, (_, dayIndex) => [dayIndex, '08:30']));
});

test('each reminder names the surname of its own day', () => {
  for (const reminder of planRemindersAt('2027-12-01T09:00')) {
    const { id, hanzi } = selectDailyPick(formatLocalDate(reminder.date)).surname;

    expect(reminder).toMatchObject({ surnameId: id, title: expect.stringContaining(hanzi) });
  }
});

test('the reminder of a curated day has its trivia', () => {
  expect(planRemindersAt('2027-06-09T07:00')[0].body).toBe(
    selectDailyPick('2027-06-09').occasion.trivia.en,
  );
});
