import { formatLocalDate } from '@/platform/localDate';

import { computeStreak } from './streak';
import { getSetting, putRecords, setSetting, type UserData } from './userData';

/** Adds a read event and updates the streak. */
export function recordRead(data: UserData, id: string, surnameId: number, now: number): UserData {
  const streak = computeStreak(getSetting(data, 'streak'), formatLocalDate(now));
  return putRecords(
    setSetting(data, 'streak', streak, now),
    'reads',
    [{ id, surnameId, at: now }],
    now,
  );
}

/** Returns the ids of at most `limit` distinct surnames, most recently read first. */
export function listRecentSurnameIds(reads: UserData['reads'], limit: number): number[] {
  const lastReadTimes = new Map<number, number>();
  for (const { surnameId, at } of reads.values()) {
    if (at >= (lastReadTimes.get(surnameId) ?? 0)) lastReadTimes.set(surnameId, at);
  }
  return Array.from(lastReadTimes, ([surnameId, at]) => ({ surnameId, at }))
    .sort((first, second) => second.at - first.at)
    .slice(0, limit)
    .map(({ surnameId }) => surnameId);
}
