import { expect, test } from '@playwright/test';

import { getCanvasStrokes } from '@dev/getCanvasStrokes';
import { getSurnameId } from '@dev/getSurnameId';

import { drawStrokes } from './support/drawStrokes';
import { openApp } from './support/openApp';
import { trackExternalRequests } from './support/trackExternalRequests';

function measureInkLength(canvas) {
  return canvas
    .locator('path[stroke-linecap="round"]')
    .evaluateAll((paths) => paths.reduce((sum, path) => sum + path.getTotalLength(), 0));
}

test('a character drawn with a pointer is recognised without any external request', async ({
  page,
  baseURL,
}) => {
  const externalUrls = trackExternalRequests(page, baseURL);
  await openApp(page, { path: 'handwriting' });

  await drawStrokes(
    page.getByRole('img', { name: 'Drawing area' }),
    getCanvasStrokes('李').reverse(),
  );

  await expect(page.getByRole('button', { name: '李 Lǐ' })).toBeVisible();
  expect(externalUrls).toEqual([]);
});

test('Clear leaves no ink on the canvas', async ({ page }) => {
  await openApp(page, { path: 'handwriting' });
  const canvas = page.getByRole('img', { name: 'Drawing area' });
  await drawStrokes(canvas, getCanvasStrokes('王'));

  await page.getByRole('button', { name: 'Clear' }).click();

  await expect.poll(() => measureInkLength(canvas)).toBe(0);
});

test('ink appears before the pointer is released', async ({ page }) => {
  await openApp(page, { path: 'handwriting' });
  const canvas = page.getByRole('img', { name: 'Drawing area' });

  await canvas.hover();
  await page.mouse.down();
  await canvas.hover({ position: { x: 40, y: 40 } });

  await expect.poll(() => measureInkLength(canvas)).toBeGreaterThan(0);
});

test('Start tracing is in view on a small phone with large text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await openApp(page, {
    path: `surname/${getSurnameId('欧阳')}/trace`,
    settings: { fontScale: 1.6 },
  });

  await expect(page.getByRole('button', { name: 'Start tracing' })).toBeInViewport({ ratio: 1 });
});

test('a character traced with a pointer reaches the result', async ({ page }) => {
  await openApp(page, { path: `surname/${getSurnameId('王')}/trace` });
  await page.getByRole('button', { name: 'Start tracing' }).click();

  await drawStrokes(page.getByRole('img', { name: 'Tracing area for 王' }), getCanvasStrokes('王'));

  await expect(page.getByText('4 of 4 strokes right first time')).toBeVisible();
});
