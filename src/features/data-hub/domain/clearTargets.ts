import type { RecordKeys } from '@/user-data/undo';
import type { UserData } from '@/user-data/userData';

export const CLEAR_TARGETS = ['history', 'notes', 'progress'] as const;
export type ClearTarget = (typeof CLEAR_TARGETS)[number];

const CLEARED_COLLECTIONS = {
  history: ['reads'],
  notes: ['notes'],
  progress: ['progress', 'scores'],
} as const;

export function hasRecordsToClear(data: UserData, target: ClearTarget): boolean {
  return CLEARED_COLLECTIONS[target].some((collection) => data[collection].size > 0);
}

export function selectKeysToClear(data: UserData, target: ClearTarget): RecordKeys {
  return Object.fromEntries(
    CLEARED_COLLECTIONS[target].map((collection) => [collection, [...data[collection].keys()]]),
  );
}
