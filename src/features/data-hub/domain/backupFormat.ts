/* A backup is UTF-8 text. Each line is a type, a space and a JSON object: see docs/backup.md. */

export const HEADER_TYPE = 'xingyuan-backup';
export const FOOTER_TYPE = 'end';

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;
