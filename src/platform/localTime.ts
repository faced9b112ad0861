import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { formatLocalDate } from './localDate';

/** A time of day in the device's time zone, as HH:mm. */
export type LocalTime = string;

export function formatLocalTime(date: Date): LocalTime {
  return formatISO(date, { representation: 'time' }).slice(0, 'HH:mm'.length);
}

/** Returns `time` on the local calendar day of `date`. */
export function setLocalTime(date: Date | number, time: LocalTime): Date {
  return parseISO(`${formatLocalDate(date)}T${time}`);
}
