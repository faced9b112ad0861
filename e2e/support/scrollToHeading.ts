import type { Page } from '@playwright/test';

export async function scrollToHeading(page: Page, name: string) {
  // Until its deferred sections have rendered, a screen can be too short to scroll.
  await page.waitForLoadState('networkidle');
  await page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = '16px';
    heading.scrollIntoView();
  });
}
