import type { BackupServices } from '../BackupServices';

export const backupServices: BackupServices = {};
