import { expect, test } from '@playwright/test';

import { getSurnameId } from '@dev/getSurnameId';

import { openApp } from './support/openApp';
import { readPngSize } from './support/readPngSize';
import { downloadFile } from './support/userActions';

const CHEN_PATH = `naming?surnameId=${getSurnameId('陈')}`;

test('a shared name is a PNG of 1080 by 1350 pixels', async ({ page }) => {
  await openApp(page, { path: CHEN_PATH });
  await page
    .getByRole('button', { name: /^Share 陈/ })
    .first()
    .click();

  const png = await downloadFile(page, 'Share as image');

  expect(readPngSize(png)).toEqual([1080, 1350]);
});

test('an IME composes the generation character while the list updates', async ({ page }) => {
  await openApp(page, { path: CHEN_PATH });
  await page.getByRole('button', { name: 'Options' }).click();
  const field = page.getByRole('textbox', { name: 'Generation character' });
  await field.focus();
  const devTools = await page.context().newCDPSession(page);

  for (const text of ['h', 'he', '爨']) {
    await devTools.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await devTools.send('Input.insertText', { text: '鶴' });

  await expect(field).toHaveValue('鶴');
  await expect(page.getByRole('heading', { name: '陈鹤鸣' })).toBeAttached();
});
