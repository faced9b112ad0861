import { formatLocalDate, type LocalDate } from '@/platform/localDate';

import {
  CONTENT_COLLECTIONS,
  getTombstoneKey,
  type ContentCollection,
  type Records,
} from '../records';
import type { UserData } from '../userData';
import { isDeviceSetting } from './deviceSettings';
import { mergeRecords, type ContentRecord } from './mergeRecords';

type Tombstone = Records['tombstones'];
/** Maps a key to its new value, or to `undefined` for a removal. */
type Changes<Value> = Map<string, Value | undefined>;

/** The state of one record key. Only a score can have both a record and a tombstone. */
interface Entry {
  record: ContentRecord | undefined;
  tombstone: Tombstone | undefined;
}

function getEntry(data: UserData, collection: ContentCollection, key: string): Entry {
  return {
    record: data[collection].get(key),
    tombstone: data.tombstones.get(getTombstoneKey(collection, key)),
  };
}

function getDeletionTime({ tombstone }: Entry): number {
  return tombstone?.deletedAt ?? -1;
}

function mergeEntries(base: Entry, incoming: Entry, today: LocalDate): Entry {
  const lastDeleted = getDeletionTime(incoming) > getDeletionTime(base) ? incoming : base;
  const [first, second] = [base.record, incoming.record].filter(
    (record) => record && record.updatedAt >= getDeletionTime(lastDeleted),
  );
  const record = first && second ? mergeRecords(first, second, today) : first;
  // A score keeps its tombstone, which excludes higher scores from before the clear.
  const isTombstoneKept = !record || lastDeleted.tombstone?.collection === 'scores';
  return { record, tombstone: isTombstoneKept ? lastDeleted.tombstone : undefined };
}

/** Lists the keys of `collection` that have a record or a tombstone, except device settings. */
function listSharedKeys(data: UserData, collection: ContentCollection): string[] {
  const keys = [...data[collection].keys()];
  data.tombstones.forEach((tombstone) => {
    if (tombstone.collection === collection) keys.push(tombstone.key);
  });
  return keys.filter((key) => !isDeviceSetting(collection, key));
}

function applyChanges<Value>(
  map: ReadonlyMap<string, Value>,
  changes: Changes<Value>,
): ReadonlyMap<string, Value> {
  if (changes.size === 0) return map;
  const result = new Map(map);
  changes.forEach((value, key) => {
    if (value === undefined) result.delete(key);
    else result.set(key, value);
  });
  return result;
}

function mergeCollection(
  base: UserData,
  incoming: UserData,
  collection: ContentCollection,
  today: LocalDate,
): UserData {
  const recordChanges: Changes<ContentRecord> = new Map();
  const tombstoneChanges: Changes<Tombstone> = new Map();

  for (const key of listSharedKeys(incoming, collection)) {
    const baseEntry = getEntry(base, collection, key);
    const { record, tombstone } = mergeEntries(
      baseEntry,
      getEntry(incoming, collection, key),
      today,
    );
    if (record !== baseEntry.record) recordChanges.set(key, record);
    if (tombstone !== baseEntry.tombstone)
      tombstoneChanges.set(getTombstoneKey(collection, key), tombstone);
  }

  if (recordChanges.size === 0 && tombstoneChanges.size === 0) return base;
  return {
    ...base,
    [collection]: applyChanges<ContentRecord>(base[collection], recordChanges),
    tombstones: applyChanges(base.tombstones, tombstoneChanges),
  };
}

/**
 * Merges the records and tombstones of `incoming` into `base`, which keeps its device settings and
 * undo entries. Each unchanged record, collection and snapshot keeps its identity.
 */
export function mergeUserData(base: UserData, incoming: UserData, now: number): UserData {
  const today = formatLocalDate(now);
  return CONTENT_COLLECTIONS.reduce(
    (result, collection) => mergeCollection(result, incoming, collection, today),
    base,
  );
}
