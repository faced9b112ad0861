import { parseISO } from 'date-fns/parseISO';
import type { i18n as I18n } from 'i18next';

import { countDaysBetween, type LocalDate } from '@/platform/localDate';

/** The year appears only when it differs from that of `today`. */
export function formatHistoryDate(
  { t, language }: I18n,
  date: LocalDate,
  today: LocalDate,
): string {
  const elapsedDayCount = countDaysBetween(date, today);
  if (elapsedDayCount === 0) return t('dataHub:history.today');
  if (elapsedDayCount === 1) return t('dataHub:history.yesterday');
  const day = parseISO(date);
  return day.toLocaleDateString(language, {
    weekday: 'short',
    year: day.getFullYear() === parseISO(today).getFullYear() ? undefined : 'numeric',
    month: 'short',
    day: 'numeric',
  });
}
