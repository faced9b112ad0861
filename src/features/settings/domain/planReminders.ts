import { addDays } from 'date-fns/addDays';
import type { i18n as I18n } from 'i18next';

import { selectDailyPick } from '@/catalog/dailyPick';
import { getLocalizedText } from '@/catalog/localizedText';
import { formatRank, getTitle } from '@/catalog/surnameText';
import { formatLocalDate } from '@/platform/localDate';
import { setLocalTime, type LocalTime } from '@/platform/localTime';
import type { Reminder } from '@/platform/ReminderServices';
import type { ReadingPreferences } from '@/user-data/readingPreferences';

/** iOS keeps at most 64 pending notifications. */
const REMINDER_COUNT = 60;

function createReminder(i18n: I18n, preferences: ReadingPreferences, date: Date): Reminder {
  const { primaryLanguage, script } = preferences;
  const { surname, occasion } = selectDailyPick(formatLocalDate(date));
  return {
    date,
    surnameId: surname.id,
    title: i18n.t('settings:reminder.title', { name: getTitle(surname, preferences) }),
    body: occasion
      ? getLocalizedText(occasion.trivia, primaryLanguage, script)
      : i18n.t('settings:reminder.body', { rank: formatRank(i18n, surname, script) }),
  };
}

/** Returns one reminder a day at `time`, starting with the first after `now`. */
export function planReminders(
  i18n: I18n,
  preferences: ReadingPreferences,
  time: LocalTime,
  now: number,
): Reminder[] {
  const firstDayOffset = setLocalTime(now, time).getTime() > now ? 0 : 1;
  return Array.from({ length: REMINDER_COUNT }, (_, index) =>
    createReminder(i18n, preferences, setLocalTime(addDays(now, firstDayOffset + index), time)),
  );
}
