import { expect, test } from '@playwright/test';

import { getSurnameId } from '@dev/getSurnameId';

import { openApp } from './support/openApp';
import { readPngSize } from './support/readPngSize';
import { downloadFile } from './support/userActions';

const CHEN_PATH = `surname/${getSurnameId('陈')}/share`;

async function saveCard(page, styleName, ratio) {
  await page.getByRole('radio', { name: styleName }).click();
  await page.getByRole('radio', { name: ratio }).click();
  return downloadFile(page, 'Save to Photos');
}

/** Returns the number of pixels that have exactly the opaque colour `rgb`. */
function countPixels(page, png, rgb) {
  return page.evaluate(
    async ([base64, rgba]) => {
      const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
      await image.decode();
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, image.width, image.height);
      const [expectedPixel] = new Uint32Array(Uint8Array.from(rgba).buffer);
      return new Uint32Array(data.buffer).filter((pixel) => pixel === expectedPixel).length;
    },
    [png.toString('base64'), [...rgb, 255]],
  );
}

for (const [ratio, deviceScaleFactor, expectedSize] of [
  ['9:16', 2, [1080, 1920]],
  ['9:16', 2.625, [1080, 1920]],
  ['9:16', 3, [1080, 1920]],
  ['1:1', 1, [1080, 1080]],
  ['4:5', 1, [1080, 1350]],
  ['16:9', 1, [1920, 1080]],
]) {
  test.describe(`at pixel ratio ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });

    test(`a ${ratio} card is saved as a ${expectedSize.join('×')} PNG`, async ({ page }) => {
      await openApp(page, { path: CHEN_PATH });

      expect(readPngSize(await saveCard(page, 'Couplet', ratio))).toEqual(expectedSize);
    });
  });
}

test('the saved PNG contains the brush character', async ({ page }) => {
  const vermilion = [0xb2, 0x35, 0x26];
  await openApp(page, { path: CHEN_PATH });

  const png = await saveCard(page, 'Poster', '4:5');

  expect(await countPixels(page, png, vermilion)).toBeGreaterThan(100_000);
});

test('the saved PNG is independent of the theme and the text size', async ({ page, browser }) => {
  const darkPage = await browser.newPage();
  await openApp(page, { path: CHEN_PATH, settings: { theme: 'light' } });
  await openApp(darkPage, { path: CHEN_PATH, settings: { theme: 'dark', fontScale: 1.6 } });

  const png = await saveCard(page, 'Paper', '9:16');
  const darkPng = await saveCard(darkPage, 'Paper', '9:16');
  await darkPage.close();

  expect(darkPng.equals(png)).toBe(true);
});
