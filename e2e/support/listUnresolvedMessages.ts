import type { Page } from '@playwright/test';

/** A placeholder or a missing value within a message. */
const PLACEHOLDER_PATTERN = /\{\{|\b(undefined|null|NaN)\b|\[object /;
/** i18next returns the key of a missing message, such as `tabs.Home` or `emptyTitle`. */
const MESSAGE_KEY_PATTERN = /^[a-z]+([A-Z]\w*|[.:]\w+)+$/;

/** Returns each text and accessibility label of `page` that shows a message key or a placeholder. */
export async function listUnresolvedMessages(page: Page) {
  // react-native-web sets `dir` on each outermost Text, and not on the font runs inside it.
  const texts = await page.locator('#root [dir="auto"]').allTextContents();
  const labels = await page
    .locator('#root [aria-label]')
    .evaluateAll((elements) => elements.map((element) => element.ariaLabel ?? ''));
  return [...texts, ...labels].filter(
    (text) => PLACEHOLDER_PATTERN.test(text) || MESSAGE_KEY_PATTERN.test(text),
  );
}
