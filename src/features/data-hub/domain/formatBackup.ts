import { formatLocalDate } from '@/platform/localDate';
import { isDeviceSetting } from '@/user-data/merge/deviceSettings';
import { getFormatVersion } from '@/user-data/migrations';
import { CONTENT_COLLECTIONS } from '@/user-data/records';
import type { UserData } from '@/user-data/userData';

import { FOOTER_TYPE, HEADER_TYPE } from './backupFormat';

/**
 * Characters that JSON leaves unescaped but editors replace or treat as line breaks. U+FFFD is
 * among them, so that a literal U+FFFD in a file always indicates a decoding error.
 */
const ESCAPED_CHARACTER_PATTERN = /[\u007F-\u00A0\u2028\u2029\uFEFF\uFFFD]/g;

function escapeCharacter(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

function formatLine(type: string, value: object): string {
  return `${type} ${JSON.stringify(value).replace(ESCAPED_CHARACTER_PATTERN, escapeCharacter)}\n`;
}

export function formatBackup(data: UserData, appVersion: string, now: number): string {
  const recordLines = CONTENT_COLLECTIONS.flatMap((collection) =>
    [...data[collection]]
      .filter(([key]) => !isDeviceSetting(collection, key))
      .map(([, record]) => formatLine(collection, record)),
  );
  const exportedAt = new Date(now).toISOString();
  return [
    formatLine(HEADER_TYPE, { version: getFormatVersion(), appVersion, exportedAt }),
    ...recordLines,
    formatLine(FOOTER_TYPE, { recordCount: recordLines.length }),
  ].join('');
}

export function formatBackupFileName(now: number): string {
  return `xingyuan-backup-${formatLocalDate(now)}.txt`;
}
