import { countDaysBetween, type LocalDate } from '@/platform/localDate';
import calendarData from '@generated/calendar.json';

import type { Calendar, Occasion, SolarTerm } from './types';

const CALENDAR: Calendar = calendarData;
/** Solar terms shift by about a day between years, so this year is the fallback outside the table. */
const REFERENCE_YEAR = '2040';

export interface LunarDate {
  month: number;
  isLeapMonth: boolean;
  day: number;
}

/** Returns the index of the period that contains `date`, or a negative number outside the table. */
function findPeriodIndex(startDates: readonly LocalDate[], date: LocalDate): number {
  return startDates.findIndex((startDate) => startDate > date) - 1;
}

export function getSolarTerm(date: LocalDate): SolarTerm {
  const { solarTerms, solarTermStartDates } = CALENDAR;
  const index = findPeriodIndex(solarTermStartDates, date);
  return (
    solarTerms[index % solarTerms.length] ?? getSolarTerm(date.replace(/^\d+/, REFERENCE_YEAR))
  );
}

/** Returns `null` outside the generated range of years. */
export function getLunarDate(date: LocalDate): LunarDate | null {
  const index = findPeriodIndex(CALENDAR.lunarMonthStartDates, date);
  const startDate = CALENDAR.lunarMonthStartDates[index];
  const monthNumber = CALENDAR.lunarMonthNumbers[index];
  if (startDate === undefined || monthNumber === undefined) return null;
  return {
    month: Math.abs(monthNumber),
    isLeapMonth: monthNumber < 0,
    day: countDaysBetween(startDate, date) + 1,
  };
}

export function getOccasion(date: LocalDate): Occasion | null {
  return CALENDAR.occasions[CALENDAR.occasionIndexByDate[date] ?? -1] ?? null;
}
