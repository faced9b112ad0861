import { expect, test } from '@playwright/test';

import { openApp } from './support/openApp';

for (const element of ['Metal', 'Fire']) {
  test(`a tap on the ${element} slice, outside its label, opens its surnames`, async ({ page }) => {
    await openApp(page, { path: 'stats' });
    await page.getByRole('radio', { name: 'Elements' }).click();
    const label = page.getByRole('button', { name: new RegExp(`^${element}, \\d+%`) });
    const { x, y, width } = await label.boundingBox();

    await page.mouse.click(x + width / 2, y - 4);

    await expect(page.getByRole('heading', { name: element, exact: true })).toBeVisible();
  });
}
