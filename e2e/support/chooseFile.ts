import type { Page } from '@playwright/test';

/** Presses the button `buttonName` and answers its file chooser with a text file. */
export async function chooseFile(page: Page, buttonName: string, content: string | Buffer) {
  const pendingChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  const chooser = await pendingChooser;
  await chooser.setFiles({
    name: 'file.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from(content),
  });
}
