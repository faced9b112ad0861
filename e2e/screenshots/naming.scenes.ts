import { putRecords } from '@/user-data/userData';
import { getSurnameId } from '@dev/getSurnameId';

import { defineScenes } from '../support/defineScenes';

const CHEN_PATH = `naming?surnameId=${getSurnameId('陈')}`;

function createGenerationScene(text, { isCollapsed = false } = {}) {
  return {
    path: CHEN_PATH,
    prepareScene: async (page, t) => {
      await page.getByRole('radio').first().waitFor();
      // A wide window shows the options without this button.
      const optionsButton = page.getByRole('button', {
        name: new RegExp(`^${t('naming:options')}`),
      });
      const isCollapsible = await optionsButton.isVisible();
      if (isCollapsible) await optionsButton.click();
      await page.getByRole('textbox', { name: t('naming:generation.label') }).fill(text);
      if (isCollapsible && isCollapsed) await optionsButton.click();
    },
  };
}

function createShortlistScene(fullNames) {
  const records = fullNames.map(([surname, givenName], index) => ({
    surnameId: getSurnameId(surname),
    givenName,
    addedAt: fullNames.length - index,
  }));
  return {
    path: 'naming/shortlist',
    addRecords: (data, now) => putRecords(data, 'shortlist', records, now),
  };
}

function createShareScene(fullName) {
  return {
    ...createShortlistScene([fullName]),
    prepareScene: (page, t) =>
      page.getByRole('button', { name: t('naming:share.title', { name: '' }) }).click(),
  };
}

defineScenes({
  naming: { path: CHEN_PATH },
  'naming-compound': { path: `naming?surnameId=${getSurnameId('上官')}` },
  'naming-no-surname': { path: 'naming' },
  'naming-options': createGenerationScene('嘉文'),
  'naming-few-results': createGenerationScene('鹤', { isCollapsed: true }),
  'naming-no-results': createGenerationScene('爨', { isCollapsed: true }),
  'naming-share-longest': createShareScene(['上官', '信成']),
  'naming-share-shortest': createShareScene(['曾', '乐']),
  shortlist: createShortlistScene([
    ['陈', '思齐'],
    ['曾', '乐'],
    ['欧阳', '清泉'],
    ['陈', '国栋'],
  ]),
  'shortlist-empty': createShortlistScene([]),
});
