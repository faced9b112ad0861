import type { TextFiles } from '@/platform/BackupServices';
import { mergeBackup } from '@/user-data/merge/mergeBackup';
import type { UserDataStore } from '@/user-data/userDataStore';

import { MAX_BACKUP_BYTE_COUNT } from './domain/backupFormat';
import { parseBackup, type BackupError } from './domain/parseBackup';
import { summarizeImport, type ImportSummary } from './domain/summarizeImport';

export type ImportError = BackupError | { kind: 'tooLarge' | 'unreadable' };

/** After `unsaved`, the imported records are in memory only. */
export type ImportOutcome =
  | { status: 'saved' | 'unsaved'; summary: ImportSummary }
  | { status: 'failed'; error: ImportError };

/** Merges the file that the user picks into `store`. Resolves to `null` if the user cancels. */
export async function importBackup(
  pickFile: TextFiles['pickFile'],
  store: UserDataStore,
): Promise<ImportOutcome | null> {
  const file = await pickFile(MAX_BACKUP_BYTE_COUNT).catch(() => ({
    status: 'unreadable' as const,
  }));
  if (file.status === 'cancelled') return null;
  if (file.status !== 'read') return { status: 'failed', error: { kind: file.status } };

  const { data: backup, error } = parseBackup(file.text);
  if (error) return { status: 'failed', error };

  const { data: previousData, updateData } = store.getState();
  const pendingSave = updateData((data, now) => mergeBackup(data, backup, now));
  // The summary precedes the await, so that it excludes changes made during the save.
  const summary = summarizeImport(previousData, store.getState().data);
  return { status: (await pendingSave) ? 'saved' : 'unsaved', summary };
}
