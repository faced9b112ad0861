import { expect } from '@playwright/test';

import { putRecords } from '@/user-data/userData';
import { getSurnameId } from '@dev/getSurnameId';

import { defineScenes } from '../support/defineScenes';

const CHEN_PATH = `naming?surnameId=${getSurnameId('陈')}`;

function getShareButton(page, t) {
  return page.getByRole('button', { name: t('naming:share.title', { name: '' }) }).first();
}

function createCandidatesScene(surname) {
  return {
    path: `naming?surnameId=${getSurnameId(surname)}`,
    prepareScene: (page, t) => getShareButton(page, t).waitFor(),
  };
}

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
    prepareScene: (page, t) => getShareButton(page, t).click(),
  };
}

defineScenes({
  naming: createCandidatesScene('陈'),
  'naming-compound': createCandidatesScene('上官'),
  'naming-end': {
    path: CHEN_PATH,
    prepareScene: async (page, t) => {
      await getShareButton(page, t).hover();
      // The list grows as its cards are measured, so one scroll does not reach the end.
      await expect(async () => {
        await page.mouse.wheel(0, 20_000);
        await page.waitForTimeout(1000);
        await expect(page.getByText(t('naming:disclaimer'))).toBeInViewport({
          ratio: 0.9,
          timeout: 1000,
        });
      }).toPass();
    },
  },
  'naming-no-surname': { path: 'naming' },
  'naming-options': createGenerationScene('嘉文'),
  'naming-few-results': createGenerationScene('鹤', { isCollapsed: true }),
  'naming-no-results': createGenerationScene('爨', { isCollapsed: true }),
  'naming-unavailable': {
    path: CHEN_PATH,
    prepareScene: async (page, t) => {
      await page.route(/nameList.*\.dat/, (route) => route.abort());
      await page.reload();
      await page.getByText(t('naming:loadFailed')).waitFor();
    },
  },
  'naming-share-longest': createShareScene(['上官', '信成']),
  'naming-share-shortest': createShareScene(['曾', '乐']),
  shortlist: createShortlistScene([
    ['陈', '思齐'],
    ['陈', '宝龙'],
    ['曾', '乐'],
    ['欧阳', '清泉'],
  ]),
  'shortlist-empty': createShortlistScene([]),
});
