import type { KeyValueStorage } from '@/platform/AppServices';

import {
  getFormatVersion,
  migrateRecord,
  MIGRATIONS,
  type Migration,
  type RawRecord,
} from '../migrations';
import { getRecordKey, RECORD_SCHEMAS, type Collection, type Records } from '../records';
import { createEmptyUserData, type MutableUserData, type UserData } from '../userData';
import type { StoredState } from './saveUserData';
import { MANIFEST_KEY, manifestSchema, parseRowKey, type Manifest } from './storageLayout';

export class NewerVersionError extends Error {}

export interface LoadResult {
  data: UserData;
  storedState: StoredState;
  hasUnreadableData: boolean;
}

function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

/** Adds `record` to `data` and returns true, or returns false when it is invalid. */
function addRecord(data: MutableUserData, { collection, value }: RawRecord): boolean {
  if (!Object.hasOwn(RECORD_SCHEMAS, collection)) return false;
  const name = collection as Collection;
  const result = RECORD_SCHEMAS[name].safeParse(value);
  if (!result.success) return false;
  const records: Map<string, Records[Collection]> = data[name];
  records.set(getRecordKey(name, result.data), result.data);
  return true;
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
  return values
    .map((value) => addRecord(data, migrateRecord({ collection, value }, version, migrations)))
    .every(Boolean);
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

  const isManifestDamaged = !storedManifest && storedRowKeys.length > 0;
  const hasUnreadableData = isManifestDamaged || unreadableKeys.length > 0;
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
      storedRowKeys,
      data: needsRewrite ? null : data,
    },
  };
}
