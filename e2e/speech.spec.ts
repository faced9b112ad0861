import { expect, test } from '@playwright/test';

import { getSurnameId } from '@dev/getSurnameId';

import { installFakeVoices } from './support/installFakeVoices';
import { openApp } from './support/openApp';

function getRow(page, lineNumber) {
  return page.getByRole('button', { name: new RegExp(`^Line ${lineNumber},`) });
}

async function startRecitation(page) {
  await openApp(page, { path: 'recite' });
  await installFakeVoices(page, 600);
  await getRow(page, 1).click();
}

for (const lineNumber of [20, 142]) {
  test(`Recite opens with the remembered line ${lineNumber} in view`, async ({ page }) => {
    await openApp(page, { path: 'recite', settings: { reciteLine: lineNumber } });

    await expect(getRow(page, lineNumber)).toBeInViewport({ ratio: 1 });
  });
}

test('a larger text size enlarges the characters as far as a line fits', async ({ page }) => {
  await openApp(page, { path: 'recite', settings: { fontScale: 1.6 } });

  await expect(getRow(page, 1).getByText('赵')).toHaveCSS('font-size', '44px');
});

test('the list keeps the playing line in view', async ({ page }) => {
  await startRecitation(page);

  await page.waitForFunction(() => document.querySelector('[aria-valuetext="Line 12"]'));
  await page.getByRole('button', { name: 'Pause' }).click();

  await expect(getRow(page, 12)).toBeInViewport();
});

test('playback leaves the list where the user scrolled it', async ({ page }) => {
  await startRecitation(page);

  await page.mouse.wheel(0, 20_000);
  await page.waitForFunction(() => document.querySelector('[aria-valuetext="Line 5"]'));

  await expect(getRow(page, 141)).toBeInViewport();
});

test('Current line returns to the highlighted line', async ({ page }) => {
  await openApp(page, { path: 'recite' });
  await getRow(page, 1).hover();
  await page.mouse.wheel(0, 5000);

  await page.getByRole('button', { name: 'Current line' }).click();

  await expect(getRow(page, 1)).toBeInViewport({ ratio: 1 });
});

test('dragging the slider to its end shows the last line', async ({ page }) => {
  await openApp(page, { path: 'recite' });
  const { x, y, width, height } = await page
    .getByRole('slider', { name: 'Position' })
    .boundingBox();

  await page.mouse.move(x + 12, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 2, y + height / 2, { steps: 10 });
  await page.mouse.up();

  await expect(getRow(page, 142)).toBeInViewport({ ratio: 1 });
});

test('Detail scrolls to the paragraph that is being read', async ({ page }) => {
  await openApp(page, { path: `surname/${getSurnameId('曾')}` });
  await installFakeVoices(page);
  await page.getByRole('button', { name: 'Listen' }).click();

  for (let index = 0; index < 8; index += 1)
    await page.getByRole('button', { name: 'Next paragraph' }).click();

  await expect(page.getByTestId('spoken-highlight')).toBeInViewport({ ratio: 1 });
});
