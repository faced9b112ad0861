import { MAX_LIST_COUNT } from '@/user-data/favourites';
import type { ContentCollection } from '@/user-data/records';
import { CONTENT_COLLECTIONS } from '@/user-data/records';
import type { UserData } from '@/user-data/userData';

export interface CollectionChange {
  collection: ContentCollection;
  addedCount: number;
  updatedCount: number;
}

export interface ImportSummary {
  /** Only the collections that changed. */
  changes: CollectionChange[];
  /** Includes the default list. */
  listCount: number;
  exceedsListLimit: boolean;
}

function countChanges(
  before: UserData,
  after: UserData,
  collection: ContentCollection,
): CollectionChange {
  const changedCount = [...after[collection].keys()].filter(
    (key) => after[collection].get(key) !== before[collection].get(key),
  ).length;
  const addedCount = after[collection].size - before[collection].size;
  return { collection, addedCount, updatedCount: changedCount - addedCount };
}

export function summarizeImport(before: UserData, after: UserData): ImportSummary {
  const changes = CONTENT_COLLECTIONS.filter((name) => before[name] !== after[name]).map((name) =>
    countChanges(before, after, name),
  );
  const listCount = after.lists.size + 1;
  return { changes, listCount, exceedsListLimit: listCount > MAX_LIST_COUNT };
}
