import { getDayOfYear } from 'date-fns/getDayOfYear';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate } from '@/platform/localDate';

import { getOccasion, getSolarTerm } from './calendar';
import { getSurname, SURNAMES } from './surnames';
import type { Occasion, SolarTerm, Surname } from './types';

const DAY_MULTIPLIER = 37;

export interface DailyPick {
  surname: Surname;
  /** Set on a curated day. On other days the trivia is that of the surname's detail. */
  occasion: Occasion | null;
  solarTerm: SolarTerm;
}

export function selectDailyPick(date: LocalDate): DailyPick {
  const occasion = getOccasion(date);
  const fallbackIndex = (getDayOfYear(parseISO(date)) * DAY_MULTIPLIER) % SURNAMES.length;
  return {
    surname: getSurname(occasion?.surnameId ?? fallbackIndex + 1),
    occasion,
    solarTerm: getSolarTerm(date),
  };
}
