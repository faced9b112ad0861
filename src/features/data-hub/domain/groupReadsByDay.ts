import { startOfDay } from 'date-fns/startOfDay';

import { formatLocalDate, type LocalDate } from '@/platform/localDate';
import type { UserData } from '@/user-data/userData';

export interface HistoryEntry {
  surnameId: number;
  lastReadAt: number;
  readCount: number;
}

export interface HistoryDay {
  date: LocalDate;
  /** One entry for each surname, most recently read first. */
  entries: HistoryEntry[];
}

/** Groups `reads` by local date, most recent day first. */
export function groupReadsByDay(reads: UserData['reads']): HistoryDay[] {
  const sortedReads = [...reads.values()].sort((first, second) => second.at - first.at);
  const entriesByDate = new Map<LocalDate, Map<number, HistoryEntry>>();
  let dayEntries = new Map<number, HistoryEntry>();
  let dayStartTime = Infinity;

  for (const { surnameId, at } of sortedReads) {
    if (at < dayStartTime) {
      dayStartTime = startOfDay(at).getTime();
      dayEntries = new Map();
      entriesByDate.set(formatLocalDate(at), dayEntries);
    }
    const entry = dayEntries.get(surnameId);
    if (entry) entry.readCount += 1;
    else dayEntries.set(surnameId, { surnameId, lastReadAt: at, readCount: 1 });
  }
  return Array.from(entriesByDate, ([date, entries]) => ({ date, entries: [...entries.values()] }));
}
