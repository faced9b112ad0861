export type PickedTextFile =
  { status: 'read'; text: string } | { status: 'cancelled' } | { status: 'tooLarge' };

export interface TextFiles {
  /** Opens the system file picker. A file of more than `maxByteCount` bytes is not read. */
  pickFile: (maxByteCount: number) => Promise<PickedTextFile>;
  /** Opens the share sheet. It resolves in the same way whether the user shares or cancels. */
  shareFile: (fileName: string, text: string) => Promise<void>;
}

/** A cloud key-value store that a user's devices share. Each call may reject or never settle. */
export interface SyncStore {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  list: () => Promise<readonly string[]>;
}

export interface BackupServices {
  textFiles: TextFiles;
  /** `null` when the build has no cloud store. */
  syncStore: SyncStore | null;
}
