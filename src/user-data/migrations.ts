/** A record before validation, in the format of any version. */
export interface RawRecord {
  collection: string;
  value: unknown;
}

export type Migration = (record: RawRecord) => RawRecord;

/** The migration at index `i` converts a record from version `i + 1` to version `i + 2`. */
export const MIGRATIONS: readonly Migration[] = [];

export function getFormatVersion(migrations: readonly Migration[] = MIGRATIONS): number {
  return migrations.length + 1;
}

export function migrateRecord(
  record: RawRecord,
  fromVersion: number,
  migrations: readonly Migration[] = MIGRATIONS,
): RawRecord {
  return migrations.slice(fromVersion - 1).reduce((result, migrate) => migrate(result), record);
}
