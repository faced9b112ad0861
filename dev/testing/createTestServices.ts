import { randomUUID } from 'node:crypto';
import fs from 'node:fs';

import type { AppServices } from '@/platform/AppServices';

import { createBackupServices } from './backupServices';
import { createImageExportServices } from './imageExportServices';
import { createReminderServices } from './reminderServices';
import { createSpeechServices } from './speechServices';
import { createSystemServices } from './systemServices';
import { createMemoryStorage } from '../stand-ins/createMemoryStorage';

function createConnectivity() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    subscribeToOnlineState(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
    setOnline(value: boolean) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

export function createTestServices() {
  return {
    ...createBackupServices(),
    ...createImageExportServices(),
    ...createReminderServices(),
    ...createSpeechServices(),
    ...createSystemServices(),
    appInfo: { version: '1.0.0', links: {} },
    // assetTransformer.js makes each asset module evaluate to the path of its file.
    assets: {
      readText: jest.fn(async (file) => fs.readFileSync(file, 'utf8')),
      readBytes: jest.fn(async (file) => new Uint8Array(fs.readFileSync(file))),
    },
    connectivity: createConnectivity(),
    storage: createMemoryStorage(),
    copyText: jest.fn(async () => true),
    createId: () => randomUUID(),
    getLanguageTags: jest.fn(() => ['en-GB']),
    openSystemSettings: jest.fn(async () => {}),
    openUrl: jest.fn(async () => true),
    playHaptic: jest.fn(),
    setNativeColorScheme: jest.fn(),
  } satisfies AppServices;
}

export type TestServices = ReturnType<typeof createTestServices>;
