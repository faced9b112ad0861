import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { formatLocalDate, type LocalDate } from './localDate';

function subscribeToDateChange(onChange: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout>;

  function scheduleMidnightUpdate(): void {
    const now = Date.now();
    clearTimeout(timeoutId);
    timeoutId = setTimeout(updateDate, startOfDay(addDays(now, 1)).getTime() - now);
  }

  function updateDate(): void {
    onChange();
    scheduleMidnightUpdate();
  }

  scheduleMidnightUpdate();
  const subscription = AppState.addEventListener('change', updateDate);
  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}

function getToday(): LocalDate {
  return formatLocalDate(Date.now());
}

/** Returns the local date, updated at midnight and when the app returns to the foreground. */
export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToDateChange, getToday);
}
