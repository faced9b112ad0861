import { countLists } from '@/user-data/favourites';
import { CONTENT_COLLECTIONS, type ContentCollection } from '@/user-data/records';
import type { UserData } from '@/user-data/userData';

export interface CollectionChange {
  collection: ContentCollection;
  addedCount: number;
  updatedCount: number;
}

export interface ImportSummary {
  /** Only the collections that changed. */
  changes: CollectionChange[];
  listCount: number;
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
  return { changes, listCount: countLists(after) };
}
