import fs from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const PREVIEW_PORT = 4173;
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find((file) => fs.existsSync(file));
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

/** Set PREVIEW_URL to test a running `npm run dev` server instead of the exported preview. */
const previewUrl = process.env.PREVIEW_URL;
const launchOptions = { executablePath: findChromium() };

export default defineConfig({
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    launchOptions,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.scenes.ts',
      use: { deviceScaleFactor: 2 },
    },
    {
      name: 'benchmarks',
      testDir: 'benchmarks/screens',
      testMatch: '*.bench.ts',
      use: { hasTouch: true, launchOptions: { ...launchOptions, args: ['--js-flags=--jitless'] } },
    },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `sirv dev/dist --single --quiet --dotfiles --host 127.0.0.1 --port ${PREVIEW_PORT}`,
        port: PREVIEW_PORT,
      },
});
