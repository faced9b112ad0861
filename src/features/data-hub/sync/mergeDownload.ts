import { isLastWriteWins, type ContentRecord } from '@/user-data/merge/mergeRecords';
import { mergeUserData } from '@/user-data/merge/mergeUserData';
import { CONTENT_COLLECTIONS } from '@/user-data/records';
import { deleteRecords, putRecords, type UserData } from '@/user-data/userData';

export interface Download {
  remoteData: UserData;
  startedAt: number;
  /** The local data at `startedAt`. */
  initialData: UserData;
}

/**
 * Merges a download into `localData`. An edit or deletion made during the download is then applied
 * again if it lost the merge, which happens when another device's clock is ahead.
 */
export function mergeDownload(
  localData: UserData,
  { remoteData, startedAt, initialData }: Download,
  now: number,
): UserData {
  const mergedData = mergeUserData(localData, remoteData, now);
  let result = mergedData;

  for (const collection of CONTENT_COLLECTIONS) {
    const initialRecords = initialData[collection];
    const localRecords: ReadonlyMap<string, ContentRecord> = localData[collection];
    const mergedRecords = mergedData[collection];
    if (localRecords === initialRecords) continue;

    // A changed record that is older than `startedAt` comes from an import, not from an edit.
    const overwrittenEdits = [...localRecords]
      .filter(
        ([key, record]) => record !== initialRecords.get(key) && record !== mergedRecords.get(key),
      )
      .map(([, record]) => record)
      .filter((record) => record.updatedAt >= startedAt && isLastWriteWins(record));
    if (overwrittenEdits.length > 0) result = putRecords(result, collection, overwrittenEdits, now);

    const undeletedKeys = [...initialRecords.keys()].filter(
      (key) => !localRecords.has(key) && mergedRecords.has(key),
    );
    if (undeletedKeys.length > 0) result = deleteRecords(result, collection, undeletedKeys, now);
  }
  return result;
}
