import { createMemorySyncStore } from '../stand-ins/createMemorySyncStore';

export function createBackupServices() {
  return {
    textFiles: {
      pickFile: jest.fn(async () => ({ status: 'cancelled' })),
      shareFile: jest.fn(async () => {}),
    },
    syncStore: createMemorySyncStore(),
  };
}
