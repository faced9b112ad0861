import { getDocumentAsync } from 'expo-document-picker';

import type { BackupServices, PickedTextFile } from '@/platform/BackupServices';

async function pickFile(maxByteCount: number): Promise<PickedTextFile> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  if (!file) return { status: 'cancelled' };
  if (file.size > maxByteCount) return { status: 'tooLarge' };
  return { status: 'read', text: await file.text() };
}

/** A download stands in for the share sheet. */
async function shareFile(fileName: string, text: string): Promise<void> {
  const url = URL.createObjectURL(new Blob([text], { type: 'text/plain' }));
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
  URL.revokeObjectURL(url);
}

export const backupServices: BackupServices = {
  textFiles: { pickFile, shareFile },
  syncStore: null,
};
