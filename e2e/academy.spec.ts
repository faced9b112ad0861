import { expect, test } from '@playwright/test';

import { openApp } from './support/openApp';

function getExplanationTitle(page) {
  return page.getByRole('heading', { name: /^Line \d+ reads/ });
}

test.describe('on a small phone with large text', () => {
  test.beforeEach(async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openApp(page, { path: 'academy/chain', settings: { uiLanguage: 'en', fontScale: 1.6 } });
    await page.getByRole('radio').first().click();
  });

  test('the explanation scrolls into view', async ({ page }) => {
    await expect(getExplanationTitle(page)).toBeInViewport({ ratio: 1 });
  });

  test('the next question starts at its prompt', async ({ page }) => {
    await expect(getExplanationTitle(page)).toBeInViewport({ ratio: 1 });

    await page.getByRole('button', { name: 'Next' }).click();

    await expect(page.getByRole('heading', { name: 'What fills the gap?' })).toBeInViewport({
      ratio: 1,
    });
  });
});

test('a tap on the back of a flashcard returns to its front', async ({ page }) => {
  await openApp(page, { path: 'academy/flashcard', settings: { uiLanguage: 'en' } });
  const front = page.getByRole('button', { name: 'Tap to turn over' });
  await front.click();
  await expect(front).toBeHidden();

  await page.getByRole('button', { name: /^New/ }).click();

  await expect(front).toBeVisible();
});
