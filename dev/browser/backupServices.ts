import type { BackupServices } from '@/platform/BackupServices';

export const backupServices: BackupServices = {};
