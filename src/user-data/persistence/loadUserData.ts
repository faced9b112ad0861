import type { KeyValueStorage } from '@/platform/AppServices';

import { getFormatVersion, MIGRATIONS, type Migration } from '../migrations';
import { insertRecord, parseJson, parseRecord } from '../parseRecord';
import { createEmptyUserData, type MutableUserData, type UserData } from '../userData';
import type { StoredState } from './saveUserData';
import {
  listOrphanKeys,
  MANIFEST_KEY,
  manifestSchema,
  parseRowKey,
  type Manifest,
} from './storageLayout';

export class NewerVersionError extends Error {}

export interface LoadResult {
  data: UserData;
  storedState: StoredState;
  hasUnreadableData: boolean;
}

/** Adds the valid records of one row to `data`. Returns false when any part was unreadable. */
function addRow(
  data: MutableUserData,
  key: string,
  text: string | null,
  migrations: readonly Migration[],
): boolean {
  const address = parseRowKey(key);
  const values = parseJson(text);
  if (!address || !Array.isArray(values)) return false;
  const { collection, version } = address;
  let isReadable = true;
  for (const value of values) {
    const result = parseRecord({ collection, value }, version, migrations);
    if (result.isValid) insertRecord(data, result);
    else isReadable = false;
  }
  return isReadable;
}

/** A rebuilt manifest also lists obsolete rows, which can hold records that were deleted since. */
function removeDeletedRecords(data: MutableUserData): void {
  for (const { collection, key, deletedAt } of data.tombstones.values()) {
    const record = data[collection].get(key);
    if (record && record.updatedAt < deletedAt) data[collection].delete(key);
  }
}

function getRevision(rowKey: string): number {
  return parseRowKey(rowKey)?.revision ?? 0;
}

/** Lists each stored row, oldest first, so that the newest version of a record is read last. */
function rebuildManifest(storedRowKeys: readonly string[]): Manifest {
  return {
    version: Math.max(1, ...storedRowKeys.map((key) => parseRowKey(key)?.version ?? 1)),
    revision: Math.max(0, ...storedRowKeys.map(getRevision)),
    rowKeys: [...storedRowKeys].sort((first, second) => getRevision(first) - getRevision(second)),
    unreadableKeys: [],
  };
}

/** Reads and validates all user data. It writes nothing. */
export async function loadUserData(
  storage: KeyValueStorage,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<LoadResult> {
  const [manifestText, allKeys] = await Promise.all([
    storage.getItem(MANIFEST_KEY),
    storage.getAllKeys(),
  ]);
  const storedRowKeys = allKeys.filter((key) => parseRowKey(key) !== undefined);
  const storedManifest = manifestSchema.safeParse(parseJson(manifestText)).data;
  const manifest = storedManifest ?? rebuildManifest(storedRowKeys);

  const version = getFormatVersion(migrations);
  if (manifest.version > version) {
    throw new NewerVersionError(
      `Stored version ${manifest.version} exceeds supported version ${version}`,
    );
  }

  const data = createEmptyUserData();
  const unreadableKeys: string[] = [];
  for (const [key, text] of await storage.multiGet(manifest.rowKeys)) {
    if (!addRow(data, key, text, migrations)) unreadableKeys.push(key);
  }

  // A save that commits during this load removes rows of `manifest`, which then appear unreadable.
  if (unreadableKeys.length > 0 && (await storage.getItem(MANIFEST_KEY)) !== manifestText)
    return loadUserData(storage, migrations);

  const isManifestCorrupt = !storedManifest && storedRowKeys.length > 0;
  if (isManifestCorrupt) removeDeletedRecords(data);
  const hasUnreadableData = isManifestCorrupt || unreadableKeys.length > 0;
  const needsRewrite = hasUnreadableData || manifest.version < version;
  return {
    data,
    hasUnreadableData,
    storedState: {
      manifest: {
        ...manifest,
        version,
        unreadableKeys: [...manifest.unreadableKeys, ...unreadableKeys],
      },
      isManifestStored: storedManifest !== undefined,
      mayHaveOrphanRows: listOrphanKeys(storedRowKeys, manifest).length > 0,
      data: needsRewrite ? null : data,
    },
  };
}
