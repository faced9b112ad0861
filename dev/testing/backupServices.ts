export function createBackupServices() {
  return {};
}
