// TODO: implement.
export type BackupServices = Record<never, never>;
