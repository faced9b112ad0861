import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BackupServices, PickedTextFile } from '../BackupServices';

/** Some mail and cloud apps give a text file the generic binary type. */
const PICKABLE_MIME_TYPES = ['text/*', 'application/octet-stream'];

async function pickFile(maxByteCount: number): Promise<PickedTextFile> {
  const { assets } = await getDocumentAsync({
    type: PICKABLE_MIME_TYPES,
    copyToCacheDirectory: true,
  });
  const [asset] = assets ?? [];
  if (!asset) return { status: 'cancelled' };

  const cachedCopy = new File(asset.uri);
  try {
    // On Android, `asset.size` is absent when the document provider does not report it.
    if (cachedCopy.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'read', text: await cachedCopy.text() };
  } finally {
    cachedCopy.delete();
  }
}

async function shareFile(fileName: string, text: string): Promise<void> {
  // A file stays until the next call: on Android, the receiver may read it after shareAsync resolves.
  const outputDirectory = new Directory(Paths.cache, 'backup');
  if (outputDirectory.exists) outputDirectory.delete();
  outputDirectory.create();
  const file = new File(outputDirectory, fileName);
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/plain' });
}

export const backupServices: BackupServices = {
  textFiles: { pickFile, shareFile },
  syncStore: null,
};
