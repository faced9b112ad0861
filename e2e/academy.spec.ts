import { expect, test } from '@playwright/test';

import { openApp } from './support/openApp';

test('the explanation scrolls into view on a small phone with large text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { path: 'academy/chain', settings: { uiLanguage: 'en', fontScale: 1.6 } });

  await page.getByRole('radio').first().click();

  await expect(page.getByRole('heading', { name: /^Line \d+ reads/ })).toBeInViewport({ ratio: 1 });
});

test('a tap on the back of a flashcard returns to its front', async ({ page }) => {
  await openApp(page, { path: 'academy/flashcard', settings: { uiLanguage: 'en' } });
  const front = page.getByRole('button', { name: 'Tap to turn over' });
  await front.click();
  await expect(front).toBeHidden();

  await page.getByRole('button', { name: /^New/ }).click();

  await expect(front).toBeVisible();
});
