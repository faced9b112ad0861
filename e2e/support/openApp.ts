import type { Page } from '@playwright/test';

import { seedStorage, type Seed } from '@dev/seedStorage';
import { createMemoryStorage } from '@dev/stand-ins/createMemoryStorage';

export interface OpenOptions extends Seed {
  /** A deep link without the scheme, such as `surname/10`. */
  path?: string;
  /** A local time, such as `2027-01-08T09:00`. The clock runs on from it. */
  now?: string;
}

/** Opens the browser preview with seeded user data. A reload keeps what the app has stored. */
export async function openApp(
  page: Page,
  { path = '', now = '2027-01-08T09:00', ...seed }: OpenOptions = {},
) {
  const storage = createMemoryStorage();
  await seedStorage(storage, seed, new Date(now).getTime());
  await page.addInitScript(
    (rows) => {
      if (localStorage.length === 0)
        rows.forEach(([key, value]) => localStorage.setItem(key, value));
    },
    [...storage.rows],
  );
  await page.clock.setSystemTime(new Date(now));
  await page.goto(`/${path}`);
  await page.getByRole('button').first().waitFor();
}
