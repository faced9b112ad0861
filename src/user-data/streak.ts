import { countDaysBetween, type LocalDate } from '@/platform/localDate';

import type { Settings } from './settings';

export type Streak = NonNullable<Settings['streak']>;

/** Returns the streak after a Detail page opens on `today`. */
export function computeStreak(streak: Streak | null, today: LocalDate): Streak {
  if (streak?.lastDate === today) return streak;
  const isConsecutive = streak !== null && countDaysBetween(streak.lastDate, today) === 1;
  return { count: isConsecutive ? streak.count + 1 : 1, lastDate: today };
}

/** Returns the count to display on `today`, which is 0 after a missed day. */
export function getCurrentStreakCount(streak: Streak | null, today: LocalDate): number {
  return streak !== null && countDaysBetween(streak.lastDate, today) <= 1 ? streak.count : 0;
}

/** Joins two streaks whose days overlap or are adjacent. Otherwise returns the later streak. */
export function mergeStreaks(first: Streak, second: Streak, today: LocalDate): Streak {
  const [earlier, later] = first.lastDate <= second.lastDate ? [first, second] : [second, first];
  const offsetDays = countDaysBetween(earlier.lastDate, later.lastDate);
  if (offsetDays <= later.count)
    return { count: Math.max(later.count, earlier.count + offsetDays), lastDate: later.lastDate };
  // A time zone explains a date of tomorrow. Any later date comes from a wrong clock.
  return countDaysBetween(today, later.lastDate) > 1 ? earlier : later;
}
