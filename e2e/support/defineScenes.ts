import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import type { i18n as I18n } from 'i18next';

import { createI18n } from '@/i18n/createI18n';

import { listUnresolvedMessages } from './listUnresolvedMessages';
import { openApp, type OpenOptions } from './openApp';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

const VARIANTS = {
  en: { viewport: PHONE, settings: { uiLanguage: 'en', theme: 'light' } },
  'hant-dark': {
    viewport: PHONE,
    settings: { uiLanguage: 'zh-Hant', theme: 'dark', readingMode: 'zh' },
  },
  'hans-320': { viewport: SMALL_PHONE, settings: { uiLanguage: 'zh-Hans', theme: 'light' } },
  'large-320': {
    viewport: SMALL_PHONE,
    settings: { uiLanguage: 'en', theme: 'light', readingMode: 'en', fontScale: 1.6 },
  },
  tablet: {
    viewport: { width: 820, height: 1180 },
    settings: { uiLanguage: 'zh-Hans', theme: 'light', accent: 'teal' },
  },
  landscape: {
    viewport: { width: 1180, height: 820 },
    settings: { uiLanguage: 'en', theme: 'dark', accent: 'gold' },
  },
} as const;

/** Covers the longest transition, a sheet's opening. */
const TRANSITION_DURATION_MS = 700;

interface Scene extends OpenOptions {
  /** Brings the opened screen into the state to capture. `t` translates for the variant. */
  prepareScene?: (page: Page, t: I18n['t']) => Promise<unknown>;
  /** The number of requests that the scene leaves unanswered, to show a loading state. */
  blockedRequestCount?: number;
}

/** Returns a set that holds each request of `page` until it ends. */
function trackPendingRequests(page: Page) {
  const requests = new Set();
  page.on('request', (request) => requests.add(request));
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  return requests;
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Writes `screenshots/<scene>.<variant>.png` for each variant, and audits `en` with axe. */
export function defineScenes(scenes: Record<string, Scene>) {
  for (const [sceneName, { prepareScene, blockedRequestCount, ...options }] of Object.entries(
    scenes,
  )) {
    for (const [variantName, { viewport, settings }] of Object.entries(VARIANTS)) {
      test(`${sceneName}.${variantName}`, async ({ page }) => {
        const pageErrors: Error[] = [];
        page.on('pageerror', (error) => pageErrors.push(error));
        const pendingRequests = trackPendingRequests(page);
        await page.setViewportSize(viewport);
        await openApp(page, { ...options, settings: { ...settings, ...options.settings } });
        await prepareScene?.(page, createI18n(settings.uiLanguage).t);
        await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
        await expect.poll(() => pendingRequests.size).toBe(blockedRequestCount ?? 0);
        await page.waitForTimeout(TRANSITION_DURATION_MS);
        await page.screenshot({ path: `screenshots/${sceneName}.${variantName}.png` });

        expect(pageErrors).toEqual([]);
        expect(await listUnresolvedMessages(page)).toEqual([]);
        if (variantName === 'en') expect(await listSeriousViolations(page)).toEqual([]);
      });
    }
  }
}
