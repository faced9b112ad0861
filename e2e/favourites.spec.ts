import { expect, test, type Page } from '@playwright/test';

import { getSurnameId } from '@dev/getSurnameId';

import { openApp } from './support/openApp';

const CHEN_PATH = `surname/${getSurnameId('陈')}`;
/** Longer than the autosave interval of the note editor. */
const COMPOSITION_DURATION_MS = 700;

/** Types "huang" as uncommitted IME text, then commits it as 黄. */
async function composeHuang(page: Page) {
  const session = await page.context().newCDPSession(page);
  for (const text of ['h', 'hu', 'hua', 'huan', 'huang']) {
    await session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await page.waitForTimeout(COMPOSITION_DURATION_MS);
  await session.send('Input.insertText', { text: '黄' });
}

test('IME composition completes the 30th character of a list name', async ({ page }) => {
  const prefix = '家'.repeat(29);
  await openApp(page, { path: CHEN_PATH });
  await page.getByRole('button', { name: 'Add to list' }).click();
  await page.getByRole('button', { name: 'New list' }).click();
  await expect(page.getByRole('textbox', { name: 'List name' })).toBeFocused();
  await page.keyboard.insertText(prefix);

  await composeHuang(page);
  await page.getByRole('button', { name: 'Create list' }).click();

  await expect(page.getByRole('dialog', { name: 'New list' })).toBeHidden();
  await expect(page.getByRole('checkbox', { name: `${prefix}黄` })).toBeInViewport();
});

test('IME composition completes the 2,000th character of a note', async ({ page }) => {
  await openApp(page, { path: `${CHEN_PATH}/note` });
  await page.getByRole('textbox', { name: 'My note' }).fill('家'.repeat(1999));

  await composeHuang(page);

  await expect(page.getByText('2000 / 2000')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: 'My notes, 1 note' })).toBeVisible();
});
