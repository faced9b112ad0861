import {
  COLLECTIONS,
  getRecordKey,
  getTombstoneKey,
  type Collection,
  type ContentCollection,
  type Records,
} from './records';
import { DEFAULT_SETTINGS, type SettingKey, type Settings } from './settings';

/** An immutable snapshot. An update replaces only the collections that it changes. */
export type UserData = { readonly [Name in Collection]: ReadonlyMap<string, Records[Name]> };
export type MutableUserData = { [Name in Collection]: Map<string, Records[Name]> };

export function createEmptyUserData(): MutableUserData {
  return Object.fromEntries(COLLECTIONS.map((name) => [name, new Map()])) as MutableUserData;
}

/**
 * A score achieved after a clear keeps the clear's tombstone. Without it, sync would restore a
 * higher score from before the clear.
 */
function isScoreAfterClear(
  record: Records[ContentCollection],
  { deletedAt }: Records['tombstones'],
): boolean {
  return 'score' in record && record.at >= deletedAt;
}

/**
 * Inserts or replaces records. Each `updatedAt` exceeds that of the version or tombstone that it
 * replaces, even when the device clock has moved backwards.
 */
export function putRecords<Name extends ContentCollection>(
  data: UserData,
  collection: Name,
  values: readonly Omit<Records[Name], 'updatedAt'>[],
  now: number,
): UserData {
  const records = new Map<string, Records[Name]>(data[collection]);
  const replacedTombstoneKeys: string[] = [];

  for (const value of values) {
    const record = { ...value, updatedAt: now } as Records[Name];
    const key = getRecordKey(collection, record);
    const tombstoneKey = getTombstoneKey(collection, key);
    const tombstone = data.tombstones.get(tombstoneKey);
    const replacedAt = records.get(key)?.updatedAt ?? tombstone?.deletedAt ?? -1;
    record.updatedAt = Math.max(now, replacedAt + 1);
    records.set(key, record);
    if (tombstone && !isScoreAfterClear(record, tombstone))
      replacedTombstoneKeys.push(tombstoneKey);
  }

  return {
    ...data,
    [collection]: records,
    tombstones: omitKeys(data.tombstones, replacedTombstoneKeys),
  };
}

/** Removes the records with `keys` and leaves a tombstone for each. */
export function deleteRecords(
  data: UserData,
  collection: ContentCollection,
  keys: readonly string[],
  now: number,
): UserData {
  const records: ReadonlyMap<string, Records[ContentCollection]> = data[collection];
  const tombstones = new Map(data.tombstones);
  for (const key of keys) {
    const record = records.get(key);
    if (!record) continue;
    const deletedAt = Math.max(now, record.updatedAt + 1);
    tombstones.set(getTombstoneKey(collection, key), { collection, key, deletedAt });
  }
  return { ...data, [collection]: omitKeys(records, keys), tombstones };
}

export function omitKeys<Value>(
  map: ReadonlyMap<string, Value>,
  keys: readonly string[],
): ReadonlyMap<string, Value> {
  if (keys.length === 0) return map;
  const result = new Map(map);
  for (const key of keys) result.delete(key);
  return result;
}

export function getSetting<Key extends SettingKey>(data: UserData, key: Key): Settings[Key] {
  const record = data.settings.get(key);
  return record ? (record.value as Settings[Key]) : DEFAULT_SETTINGS[key];
}

export function setSetting<Key extends SettingKey>(
  data: UserData,
  key: Key,
  value: Settings[Key],
  now: number,
): UserData {
  if (getSetting(data, key) === value) return data;
  return putRecords(data, 'settings', [{ key, value }], now);
}
