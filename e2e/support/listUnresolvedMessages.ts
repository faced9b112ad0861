import type { Page } from '@playwright/test';

/** A placeholder or a missing value within a message. */
const PLACEHOLDER_PATTERN = /\{\{|\b(undefined|null|NaN)\b|\[object /;
/** i18next returns the key of a missing message, such as `tabs.Home` or `emptyTitle`. */
const MESSAGE_KEY_PATTERN = /^[a-z]+([A-Z]\w*|[.:]\w+)+$/;

/** Returns each text and accessibility label of `page` that shows a message key or a placeholder. */
export async function listUnresolvedMessages(page: Page) {
  const texts = await page
    .locator('#root *')
    .evaluateAll((elements) =>
      elements.flatMap((element) => [
        element.getAttribute('aria-label') ?? '',
        ...Array.from(element.childNodes, (node) => node.nodeValue ?? ''),
      ]),
    );
  return texts.filter((text) => PLACEHOLDER_PATTERN.test(text) || MESSAGE_KEY_PATTERN.test(text));
}
