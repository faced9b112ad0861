import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';

import { formatLocalDate, type LocalDate } from './localDate';
import { subscribeToClock } from './subscribeToClock';

function subscribeToDateChange(listener: () => void): () => void {
  return subscribeToClock((now) => startOfDay(addDays(now, 1)).getTime(), listener);
}

function getToday(): LocalDate {
  return formatLocalDate(Date.now());
}

/** Returns the local date, updated at midnight and when the app returns to the foreground. */
export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToDateChange, getToday);
}
