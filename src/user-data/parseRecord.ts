import { migrateRecord, MIGRATIONS, type Migration, type RawRecord } from './migrations';
import { getRecordKey, RECORD_SCHEMAS, type Collection, type Records } from './records';
import type { MutableUserData } from './userData';

interface ValidRecord {
  isValid: true;
  collection: Collection;
  key: string;
  record: Records[Collection];
}

interface InvalidRecord {
  isValid: false;
  /** The dotted path of the first invalid field. Absent when the record is invalid as a whole. */
  fieldPath?: string;
}

/** Returns `undefined` when `text` is not JSON. */
export function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

function validateRecord({ collection: name, value }: RawRecord): ValidRecord | InvalidRecord {
  if (!Object.hasOwn(RECORD_SCHEMAS, name)) return { isValid: false };
  const collection = name as Collection;
  const { data: record, error } = RECORD_SCHEMAS[collection].safeParse(value);
  if (error) return { isValid: false, fieldPath: error.issues[0]?.path.join('.') || undefined };
  return { isValid: true, collection, key: getRecordKey(collection, record), record };
}

/** Migrates a record of format `version` from storage, a backup or sync, and validates it. */
export function parseRecord(
  rawRecord: RawRecord,
  version: number,
  migrations: readonly Migration[] = MIGRATIONS,
): ValidRecord | InvalidRecord {
  try {
    return validateRecord(migrateRecord(rawRecord, version, migrations));
  } catch {
    // A migration receives unvalidated input, so it can throw on a corrupt record.
    return { isValid: false };
  }
}

export function insertRecord(
  data: MutableUserData,
  { collection, key, record }: ValidRecord,
): void {
  const records: Map<string, Records[Collection]> = data[collection];
  records.set(key, record);
}
