import { expect, test } from '@playwright/test';

import { putNote } from '@dev/testing/userDataBuilders';

import { chooseFile } from './support/chooseFile';
import { openApp } from './support/openApp';
import { downloadFile } from './support/userActions';

test('an exported file imports into empty storage and survives a reload', async ({
  page,
  browser,
}) => {
  await openApp(page, { path: 'data', addRecords: (data, now) => putNote(data, '李松仁 🏮', now) });
  const backup = await downloadFile(page, 'Export backup');
  const newPage = await browser.newPage();
  await openApp(newPage, { path: 'data' });

  await chooseFile(newPage, 'Import backup', backup);
  await newPage.getByRole('heading', { name: 'Import complete' }).waitFor();
  await newPage.goto('/notes');

  await expect(newPage.getByText('李松仁 🏮')).toBeVisible();
  await newPage.close();
});

test('the result sheet opens again for a second import', async ({ page }) => {
  await openApp(page, { path: 'data' });
  await chooseFile(page, 'Import backup', 'Shopping list');

  await chooseFile(page, 'Choose another file', 'xingyuan-backup {"version":1}');

  await expect(page.getByRole('heading', { name: 'This backup is incomplete' })).toBeInViewport();
});
