import type { KeyValueStorage } from '@/platform/AppServices';

import { COLLECTIONS, type Collection } from '../records';
import { findChangedShards, groupByShard } from '../shards';
import { createEmptyUserData, type UserData } from '../userData';
import {
  formatRowKey,
  listOrphanKeys,
  MANIFEST_KEY,
  parseRowKey,
  type Manifest,
} from './storageLayout';

/** What storage holds after the last load or commit. */
export interface StoredState {
  manifest: Manifest;
  /** False when storage may hold no manifest, or another one than `manifest`. */
  isManifestStored: boolean;
  /** True when storage may hold rows that `manifest` does not reference. */
  mayHaveOrphanRows: boolean;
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
  const recordsByShard = groupByShard(next, findChangedShards(previous, next));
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

/** Resolves to false if the removal fails. A later save retries it. */
async function removeRows(storage: KeyValueStorage, keys: readonly string[]): Promise<boolean> {
  try {
    if (keys.length > 0) await storage.multiRemove(keys);
    return true;
  } catch {
    return false;
  }
}

/**
 * Returns storage to `stored.manifest` after a failed or interrupted save. Otherwise a load could
 * adopt uncommitted rows, and those rows could fill the space that the next save needs.
 */
async function rollBackStorage(storage: KeyValueStorage, stored: StoredState): Promise<void> {
  if (!stored.isManifestStored)
    await storage.setItem(MANIFEST_KEY, JSON.stringify(stored.manifest));
  if (stored.mayHaveOrphanRows)
    await removeRows(storage, listOrphanKeys(await storage.getAllKeys(), stored.manifest));
}

/** On iOS, a manifest write that was rejected can still take effect with a later write. */
export function getStateAfterFailedSave(stored: StoredState): StoredState {
  return { ...stored, isManifestStored: false, mayHaveOrphanRows: true };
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

  await rollBackStorage(storage, stored);
  try {
    if (rows.length > 0) await storage.multiSet(rows);
  } catch (error) {
    await removeRows(storage, writtenKeys);
    throw error;
  }
  await storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));

  const areRowsRemoved = await removeRows(
    storage,
    listOrphanKeys(stored.manifest.rowKeys, manifest),
  );
  return { manifest, isManifestStored: true, mayHaveOrphanRows: !areRowsRemoved, data };
}
