import { parseISO } from 'date-fns/parseISO';

import { getLunarDate, type LunarDate } from '@/catalog/calendar';
import { DATE_LOCALES } from '@/i18n/dateLocales';
import type { Script, UiLanguage } from '@/i18n/languages';
import type { LocalDate } from '@/platform/localDate';

const NUMERALS = '一二三四五六七八九十';
const MONTH_NAMES: Record<Script, string> = {
  simplified: '正二三四五六七八九十冬腊',
  traditional: '正二三四五六七八九十冬臘',
};
const LEAP_PREFIXES: Record<Script, string> = { simplified: '闰', traditional: '閏' };
const TENS_PREFIXES = '初十廿';
const ROUND_DAY_NAMES: Record<number, string> = { 20: '二十', 30: '三十' };

type LunarNotation = Script | 'english';

export function formatLunarDate(
  { month, isLeapMonth, day }: LunarDate,
  notation: LunarNotation,
): string {
  if (notation === 'english') {
    // No-break spaces keep the lunar date on one line when the subtitle wraps.
    const monthAndDay = ` month ${month}, day ${day}`.replaceAll(' ', '\u00A0');
    return (isLeapMonth ? 'Leap lunar' : 'Lunar') + monthAndDay;
  }
  const dayName =
    ROUND_DAY_NAMES[day] ??
    `${TENS_PREFIXES[Math.floor((day - 1) / 10)]}${NUMERALS[(day - 1) % 10]}`;
  return `${isLeapMonth ? LEAP_PREFIXES[notation] : ''}${MONTH_NAMES[notation][month - 1]}月${dayName}`;
}

export function formatHomeDate(
  date: LocalDate,
  uiLanguage: UiLanguage,
  notation: LunarNotation,
): string {
  const solarText = parseISO(date).toLocaleDateString(DATE_LOCALES[uiLanguage], {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
  });
  const lunarDate = getLunarDate(date);
  return lunarDate ? `${solarText} · ${formatLunarDate(lunarDate, notation)}` : solarText;
}
