import fs from 'node:fs';

import { expect, type Page } from '@playwright/test';

/** Starts the app at Home, or at onboarding when storage is empty. `now` is a local time. */
export async function launchApp(page: Page, now = '2027-01-08T09:00') {
  await page.clock.setSystemTime(new Date(now));
  await page.goto('/');
}

/** A string `name` must match the whole accessible name. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export async function selectRadio(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function selectTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function closeSheet(page: Page) {
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Presses the button `buttonName` and returns the content of the file that it exports. */
export async function downloadFile(page: Page, buttonName: string) {
  const pendingDownload = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return fs.readFileSync(await (await pendingDownload).path());
}
