import { expect, test } from '@playwright/test';

import { getCanvasStrokes } from '@dev/getCanvasStrokes';
import { getSurnameId } from '@dev/getSurnameId';

import { drawStrokes } from './support/drawStrokes';
import { openApp } from './support/openApp';
import { trackExternalRequests } from './support/trackExternalRequests';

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

test('a character traced with a pointer reaches the result', async ({ page }) => {
  await openApp(page, { path: `surname/${getSurnameId('王')}/trace` });
  await page.getByRole('button', { name: 'Start tracing' }).click();

  await drawStrokes(page.getByRole('img', { name: 'Tracing area for 王' }), getCanvasStrokes('王'));

  await expect(page.getByText('4 of 4 strokes right first time')).toBeVisible();
});
