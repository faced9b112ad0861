import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date in the device's time zone, as yyyy-mm-dd. */
export type LocalDate = string;

export function formatLocalDate(time: Date | number): LocalDate {
  return formatISO(time, { representation: 'date' });
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}
