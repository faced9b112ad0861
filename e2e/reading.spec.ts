import { expect, test } from '@playwright/test';

import { getSurnameId } from '@dev/getSurnameId';

import { openApp } from './support/openApp';
import { trackExternalRequests } from './support/trackExternalRequests';

const CHEN_PATH = `surname/${getSurnameId('陈')}`;

test('a new user finds 陈 from "Chan" without any external request', async ({ page, baseURL }) => {
  const externalUrls = trackExternalRequests(page, baseURL);
  await page.goto('/');
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('button', { name: 'Choose later' }).click();

  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').pressSequentially('Chan');
  await page.getByRole('button', { name: '陈 Chén', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Origins' })).toBeVisible();
  expect(externalUrls).toEqual([]);
});

test('a section link scrolls to its section', async ({ page }) => {
  await openApp(page, { path: CHEN_PATH });

  await page.getByRole('tab', { name: 'Figures' }).click();

  await expect(page.getByRole('heading', { name: 'Figures' })).toBeInViewport();
});

test('the sections do not move when the map loads', async ({ page }) => {
  await page.route(/provinceMap.*\.dat/, () => {});
  await openApp(page, { path: CHEN_PATH });
  const heading = page.getByRole('heading', { name: 'Couplets' });
  const boxWithoutMap = await heading.boundingBox();

  await page.unrouteAll();
  await page.reload();
  await page.getByRole('img', { name: /^Schematic map/ }).waitFor();

  expect(await heading.boundingBox()).toEqual(boxWithoutMap);
});

test('scrolling to the end selects the last section link', async ({ page }) => {
  await openApp(page, { path: CHEN_PATH });

  await page.getByRole('button', { name: /^Next, / }).scrollIntoViewIfNeeded();

  await expect(page.getByRole('tab', { selected: true })).toHaveText('Sources');
});

test('a scrolled Browse list returns to its top for another dimension', async ({ page }) => {
  await openApp(page, { path: 'browse', settings: { browseDimension: 'pinyin' } });
  const firstBucket = page.getByRole('button', { name: /^A, / });
  await firstBucket.hover();
  await page.mouse.wheel(0, 2500);
  await expect(firstBucket).not.toBeInViewport();

  await page.getByRole('radio', { name: 'Strokes' }).click();

  await expect(page.getByRole('button', { name: /^1 stroke,/ })).toBeInViewport();
});

test('dragging the text size slider to its end selects 160%', async ({ page }) => {
  await openApp(page, { path: CHEN_PATH });
  await page.getByRole('button', { name: 'Text options' }).click();
  const slider = page.getByRole('slider', { name: 'Text size' });
  await expect(slider).toBeInViewport();

  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 10 });
  await page.mouse.up();

  await expect(slider).toHaveAttribute('aria-valuetext', '160%');
});

for (const { device, viewport, expectedColumnCount } of [
  { device: 'phone', viewport: { width: 390, height: 844 }, expectedColumnCount: 3 },
  { device: 'tablet', viewport: { width: 820, height: 1180 }, expectedColumnCount: 7 },
]) {
  test(`the grid on a ${device} uses the column count of that device`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openApp(page, {
      path: 'browse/population/top10',
      settings: { phoneColumnCount: 3, tabletColumnCount: 7 },
    });
    const tiles = page.getByRole('button', { name: /^[\u4E00-\u9FFF] / });
    await expect(tiles).toHaveCount(10);

    const rowOffsets = await tiles.evaluateAll((elements) =>
      elements.map((element) => element.getBoundingClientRect().y),
    );

    expect(rowOffsets.filter((y) => y === Math.min(...rowOffsets))).toHaveLength(
      expectedColumnCount,
    );
  });
}
