import { CONTENT_COLLECTIONS, getRecordKey, type ContentCollection, type Records } from './records';
import { deleteRecords, omitKeys, putRecords, type UserData } from './userData';

export const UNDO_DURATION_MS = 5000;

export type UndoKind = Records['undoEntries']['kind'];
export type RecordKeys = Partial<Record<ContentCollection, readonly string[]>>;

/** Deletes the records with `keys` and, if any existed, stores them under a new undo entry. */
export function deleteWithUndo(
  data: UserData,
  { id, kind, keys }: { id: string; kind: UndoKind; keys: RecordKeys },
  now: number,
): UserData {
  const undoRecords = new Map(data.undoRecords);
  let result = data;

  for (const collection of CONTENT_COLLECTIONS) {
    const existingKeys = keys[collection]?.filter((key) => data[collection].has(key)) ?? [];
    if (existingKeys.length === 0) continue;
    for (const key of existingKeys) {
      const undoRecord = { undoId: id, collection, key, record: data[collection].get(key) };
      undoRecords.set(getRecordKey('undoRecords', undoRecord), undoRecord);
    }
    result = deleteRecords(result, collection, existingKeys, now);
  }
  if (result === data) return data;

  const undoEntries = new Map(data.undoEntries).set(id, {
    id,
    kind,
    expiresAt: now + UNDO_DURATION_MS,
  });
  return { ...result, undoEntries, undoRecords };
}

export function discardUndoEntry(data: UserData, undoId: string): UserData {
  const recordKeys = [...data.undoRecords]
    .filter(([, record]) => record.undoId === undoId)
    .map(([key]) => key);
  return {
    ...data,
    undoEntries: omitKeys(data.undoEntries, [undoId]),
    undoRecords: omitKeys(data.undoRecords, recordKeys),
  };
}

export function discardExpiredUndoEntries(data: UserData, now: number): UserData {
  return [...data.undoEntries.values()]
    .filter(({ expiresAt }) => expiresAt <= now)
    .reduce((result, { id }) => discardUndoEntry(result, id), data);
}

/** Restores the records of the undo entry, except those that were created again meanwhile. */
export function applyUndo(data: UserData, undoId: string, now: number): UserData {
  const undoRecords = [...data.undoRecords.values()].filter((record) => record.undoId === undoId);
  let result = discardUndoEntry(data, undoId);

  for (const collection of CONTENT_COLLECTIONS) {
    const records = undoRecords
      .filter(
        (undoRecord) =>
          undoRecord.collection === collection && !data[collection].has(undoRecord.key),
      )
      .map(({ record }) => record as Records[ContentCollection]);
    if (records.length > 0) result = putRecords(result, collection, records, now);
  }
  return result;
}
