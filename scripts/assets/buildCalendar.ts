import { LunarDay, LunarYear, SolarDay, SolarTerm } from 'tyme4ts';

import type { Calendar } from '@/catalog/types';
import { formatLocalDate, type LocalDate } from '@/platform/localDate';

import type { Localizer } from '../content/createLocalizer';
import type { Content } from '../content/loadContent';

const FIRST_YEAR = 2023;
/** One year past the last supported year, because tyme4ts starts a year at the previous solstice. */
const LAST_YEAR = 2061;
const YEARS = Array.from({ length: LAST_YEAR - FIRST_YEAR + 1 }, (_, index) => FIRST_YEAR + index);

function formatSolarDay(day: SolarDay): LocalDate {
  return formatLocalDate(new Date(day.getYear(), day.getMonth() - 1, day.getDay()));
}

function getSolarTermDay(year: number, name: string): SolarDay {
  return SolarTerm.fromName(year, name).getJulianDay().getSolarDay();
}

function getOccasionDay(date: Content['occasions'][number]['date'], year: number): SolarDay {
  if ('solarTerm' in date) return getSolarTermDay(year, date.solarTerm).next(date.dayOffset);
  if ('lunarMonth' in date) {
    return LunarDay.fromYmd(year, date.lunarMonth, date.lunarDay)
      .getSolarDay()
      .next(date.dayOffset);
  }
  return SolarDay.fromYmd(year, date.month, date.day);
}

export function buildCalendar(
  { solarTerms, occasions, entries }: Content,
  { localizeText }: Localizer,
): Calendar {
  const lunarMonths = YEARS.flatMap((year) => LunarYear.fromYear(year).getMonths());

  const occasionIndexByDate: Calendar['occasionIndexByDate'] = {};
  for (const [index, { date }] of occasions.entries()) {
    for (const year of YEARS)
      occasionIndexByDate[formatSolarDay(getOccasionDay(date, year))] ??= index;
  }

  return {
    solarTerms: solarTerms.map(({ name, note }) => ({
      name: localizeText(name),
      note: localizeText(note),
    })),
    solarTermStartDates: YEARS.flatMap((year) =>
      solarTerms.map(({ name }) => formatSolarDay(getSolarTermDay(year, name.zh))),
    ),
    lunarMonthStartDates: lunarMonths.map((month) =>
      formatSolarDay(month.getFirstJulianDay().getSolarDay()),
    ),
    lunarMonthNumbers: lunarMonths.map((month) => month.getMonthWithLeap()),
    occasions: occasions.map(({ name, surname, trivia }) => {
      const entry = entries.find(({ hanzi }) => hanzi === surname)!;
      return { name: localizeText(name), surnameId: entry.id, trivia: localizeText(trivia, entry) };
    }),
    occasionIndexByDate,
  };
}
