import type { Page } from '@playwright/test';

export async function scrollToHeading(page: Page, name: string) {
  await page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = '16px';
    heading.scrollIntoView();
  });
}
