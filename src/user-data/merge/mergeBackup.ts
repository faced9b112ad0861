import { CONTENT_COLLECTIONS, getTombstoneKey } from '../records';
import { omitKeys, type UserData } from '../userData';
import type { ContentRecord } from './mergeRecords';
import { mergeUserData } from './mergeUserData';

/**
 * Merges `backup` into `local`. A record that `local` has deleted is restored with an `updatedAt`
 * after the deletion, so that the copy of its tombstone on another device cannot delete it again.
 */
export function mergeBackup(local: UserData, backup: UserData, now: number): UserData {
  const removedTombstoneKeys: string[] = [];
  let restampedBackup = backup;

  for (const collection of CONTENT_COLLECTIONS) {
    const records = new Map<string, ContentRecord>(backup[collection]);
    records.forEach((record, key) => {
      const tombstoneKey = getTombstoneKey(collection, key);
      const tombstone = local.tombstones.get(tombstoneKey);
      if (!tombstone) return;
      removedTombstoneKeys.push(tombstoneKey);
      if (record.updatedAt <= tombstone.deletedAt)
        records.set(key, { ...record, updatedAt: tombstone.deletedAt + 1 });
    });
    restampedBackup = { ...restampedBackup, [collection]: records };
  }

  const tombstones = omitKeys(local.tombstones, removedTombstoneKeys);
  return mergeUserData({ ...local, tombstones }, restampedBackup, now);
}
