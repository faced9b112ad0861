import type { KeyValueStorage } from '@/platform/AppServices';

import { COLLECTIONS, type Collection } from '../records';
import { createEmptyUserData, type UserData } from '../userData';
import {
  formatRowKey,
  getShardIndex,
  MANIFEST_KEY,
  parseRowKey,
  type Manifest,
} from './storageLayout';

/** What storage holds after the last load or commit. */
export interface StoredState {
  manifest: Manifest;
  isManifestStored: boolean;
  /** Each row in storage, including obsolete rows that await removal. */
  storedRowKeys: readonly string[];
  /** The content of `manifest.rowKeys`, or `null` when the next save must rewrite each row. */
  data: UserData | null;
}

interface Shard {
  collection: Collection;
  shardIndex: number;
  records: unknown[];
}

type RecordMap = ReadonlyMap<string, unknown>;

function listChangedShards(collection: Collection, previous: RecordMap, next: RecordMap): Shard[] {
  if (previous === next) return [];
  const recordsByShard = new Map<number, unknown[]>();
  next.forEach((record, key) => {
    if (previous.get(key) !== record) recordsByShard.set(getShardIndex(key), []);
  });
  previous.forEach((_record, key) => {
    if (!next.has(key)) recordsByShard.set(getShardIndex(key), []);
  });
  next.forEach((record, key) => recordsByShard.get(getShardIndex(key))?.push(record));
  return Array.from(recordsByShard, ([shardIndex, records]) => ({
    collection,
    shardIndex,
    records,
  }));
}

function isRowOfShard(rowKey: string, shards: readonly Shard[]): boolean {
  const address = parseRowKey(rowKey);
  return shards.some(
    ({ collection, shardIndex }) =>
      collection === address?.collection && shardIndex === address.shardIndex,
  );
}

/** Removes `keys` and returns those that remain. A later save retries a failed removal. */
async function removeRows(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<readonly string[]> {
  if (keys.length === 0) return [];
  try {
    await storage.multiRemove(keys);
    return [];
  } catch {
    return keys;
  }
}

/** Atomically replaces the stored data with `data`, writing only the shards that changed. */
export async function saveUserData(
  storage: KeyValueStorage,
  stored: StoredState,
  data: UserData,
): Promise<StoredState> {
  const previousData = stored.data ?? createEmptyUserData();
  const shards = COLLECTIONS.flatMap((name) =>
    listChangedShards(name, previousData[name], data[name]),
  );
  const { version, unreadableKeys } = stored.manifest;
  const revision = stored.manifest.revision + 1;

  const rows = shards
    .filter(({ records }) => records.length > 0)
    .map((shard): [string, string] => [
      formatRowKey({ ...shard, version, revision }),
      JSON.stringify(shard.records),
    ]);
  const writtenKeys = rows.map(([key]) => key);
  const unchangedKeys = stored.data
    ? stored.manifest.rowKeys.filter((key) => !isRowOfShard(key, shards))
    : [];
  const manifest: Manifest = {
    version,
    revision,
    rowKeys: [...unchangedKeys, ...writtenKeys],
    unreadableKeys,
  };

  // Without a manifest, the next load would adopt the rows of an interrupted first save.
  if (!stored.isManifestStored)
    await storage.setItem(MANIFEST_KEY, JSON.stringify(stored.manifest));
  try {
    if (rows.length > 0) await storage.multiSet(rows);
  } catch (error) {
    await removeRows(storage, writtenKeys);
    throw error;
  }
  await storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));

  const retainedKeys = new Set([...manifest.rowKeys, ...unreadableKeys]);
  const obsoleteKeys = stored.storedRowKeys.filter((key) => !retainedKeys.has(key));
  const remainingKeys = await removeRows(storage, obsoleteKeys);
  return {
    manifest,
    isManifestStored: true,
    storedRowKeys: [...retainedKeys, ...remainingKeys],
    data,
  };
}
