import type { LocalDate } from '@/platform/localDate';

import type { ContentCollection, Records } from '../records';
import { mergeStreaks, type Streak } from '../streak';

export type ContentRecord = Records[ContentCollection];
type StreakRecord = Records['settings'] & { value: Streak };

function isStreakRecord(record: ContentRecord): record is StreakRecord {
  return 'key' in record && record.key === 'streak' && record.value !== null;
}

function isScoreRecord(record: ContentRecord): record is Records['scores'] {
  return 'score' in record;
}

/** True when the newer `updatedAt` alone decides between two versions of `record`. */
export function isLastWriteWins(record: ContentRecord): boolean {
  return !isScoreRecord(record) && !isStreakRecord(record);
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** A total order on JSON values that ignores the order of object keys. */
function compareValues(first: unknown, second: unknown): number {
  if (first === second) return 0;
  if (!isObject(first) || !isObject(second))
    return String(JSON.stringify(first)) < String(JSON.stringify(second)) ? -1 : 1;
  for (const key of Object.keys({ ...first, ...second }).sort()) {
    const order = compareValues(first[key], second[key]);
    if (order !== 0) return order;
  }
  return 0;
}

function mergeStreakRecords(
  base: StreakRecord,
  incoming: StreakRecord,
  today: LocalDate,
): StreakRecord {
  const merged = {
    ...base,
    value: mergeStreaks(base.value, incoming.value, today),
    updatedAt: Math.max(base.updatedAt, incoming.updatedAt),
  };
  return compareValues(merged, base) === 0 ? base : merged;
}

/** Merges two versions of one record. Returns `base` itself when `incoming` changes nothing. */
export function mergeRecords(
  base: ContentRecord,
  incoming: ContentRecord,
  today: LocalDate,
): ContentRecord {
  if (isStreakRecord(base) && isStreakRecord(incoming))
    return mergeStreakRecords(base, incoming, today);
  if (isScoreRecord(base) && isScoreRecord(incoming) && base.score !== incoming.score)
    return incoming.score > base.score ? incoming : base;
  // The content breaks a tie in `updatedAt`, so that each device selects the same version.
  const order = incoming.updatedAt - base.updatedAt || compareValues(incoming, base);
  return order > 0 ? incoming : base;
}
