import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import { DATE_LOCALES } from '@/i18n/dateLocales';
import type { UiLanguage } from '@/i18n/languages';
import { countDaysBetween, type LocalDate } from '@/platform/localDate';

/** The year appears only when it differs from that of `today`. */
export function formatHistoryDate(
  t: TFunction<'dataHub'>,
  language: UiLanguage,
  date: LocalDate,
  today: LocalDate,
): string {
  const elapsedDayCount = countDaysBetween(date, today);
  if (elapsedDayCount === 0) return t('history.today');
  if (elapsedDayCount === 1) return t('history.yesterday');
  const day = parseISO(date);
  return day.toLocaleDateString(DATE_LOCALES[language], {
    weekday: 'short',
    year: day.getFullYear() === parseISO(today).getFullYear() ? undefined : 'numeric',
    month: 'short',
    day: 'numeric',
  });
}
