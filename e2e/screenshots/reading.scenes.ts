import { recordRead } from '@/user-data/reads';
import { putRecords } from '@/user-data/userData';
import { getSurnameId } from '@dev/getSurnameId';

import { defineScenes } from '../support/defineScenes';

const SMOOTH_SCROLL_DURATION_MS = 1500;
const CHEN_ID = getSurnameId('陈');
const CHEN_PATH = `surname/${CHEN_ID}`;
const ZHANG_ID = getSurnameId('张');
const HERITAGE_SETTINGS = {
  readingMode: 'en',
  mySurnameId: ZHANG_ID,
  familySpelling: { surnameId: ZHANG_ID, text: 'Teoh' },
};

function addActivity(data, now) {
  const progress = Array.from({ length: 128 }, (_, index) => ({
    surnameId: index + 1,
    state: 'known',
    review: null,
  }));
  return ['何', '曾', '吴', '欧阳', '黄', '林'].reduce(
    (result, characters, index) =>
      recordRead(result, `read-${index}`, getSurnameId(characters), now + index),
    putRecords(data, 'progress', progress, now),
  );
}

function createDetailScene(characters, settings = {}) {
  return {
    path: `surname/${getSurnameId(characters)}`,
    settings,
    prepareScene: (page) => page.getByRole('tab').first().waitFor(),
  };
}

function createSectionScene(path, section) {
  return {
    path,
    prepareScene: async (page, t) => {
      await page.getByRole('tab', { name: t(`detail:section.${section}`) }).click();
      await page.waitForTimeout(SMOOTH_SCROLL_DURATION_MS);
    },
  };
}

function createOnboardingScene(pageIndex) {
  return {
    settings: { hasCompletedOnboarding: false },
    prepareScene: async (page, t) => {
      for (let index = 0; index < pageIndex; index += 1)
        await page.getByRole('button', { name: t('common:next') }).click();
    },
  };
}

function createDetailRequestScene(handleRoute) {
  return {
    path: CHEN_PATH,
    prepareScene: async (page, t) => {
      await page.waitForLoadState('networkidle');
      await page.route(/detail.*\.dat/, handleRoute);
      await page.getByRole('button', { name: `${t('detail:next')},` }).click();
    },
  };
}

defineScenes({
  'onboarding-language': createOnboardingScene(0),
  'onboarding-reading': createOnboardingScene(1),
  'onboarding-surname': createOnboardingScene(2),
  'onboarding-results': {
    ...createOnboardingScene(2),
    prepareScene: async (page, t) => {
      await createOnboardingScene(2).prepareScene(page, t);
      await page.getByRole('searchbox').fill('Ng');
    },
  },
  'home-new': {},
  'home-heritage': { settings: HERITAGE_SETTINGS },
  home: {
    now: '2027-01-05T09:00',
    addRecords: addActivity,
    settings: {
      mySurnameId: CHEN_ID,
      streak: { count: 12, lastDate: '2027-01-05' },
      browsePosition: { dimension: 'strokes', surnameId: getSurnameId('林') },
    },
  },
  browse: { path: 'browse', settings: { browseDimension: 'strokes' } },
  'browse-compound': { path: 'browse', settings: { browseDimension: 'compound' } },
  'bucket-grid': { path: 'browse/classicOrder/121' },
  'bucket-card': { path: 'browse/classicOrder/121', settings: { browseLayout: 'card' } },
  'bucket-list': { path: 'browse/element/wood', settings: { browseLayout: 'list' } },
  'search-start': { path: 'search' },
  'search-spelling': { path: 'search?q=Ng' },
  'search-character': { path: 'search?q=歐' },
  'search-empty': { path: 'search?q=xyzzy' },
  detail: createDetailScene('陈', { mySurnameId: CHEN_ID }),
  'detail-heritage': createDetailScene('张', HERITAGE_SETTINGS),
  'detail-counted-with': createDetailScene('肖'),
  'detail-compound': createDetailScene('欧阳'),
  'detail-sparse': createDetailScene('妥'),
  'detail-sparse-end': createSectionScene(`surname/${getSurnameId('妥')}`, 'sources'),
  'detail-halls': createSectionScene(CHEN_PATH, 'clanNames'),
  'detail-figures': createSectionScene(CHEN_PATH, 'figures'),
  'detail-map': createSectionScene(`surname/${getSurnameId('王')}`, 'distribution'),
  'detail-couplets': createSectionScene(CHEN_PATH, 'couplets'),
  'detail-hall-sheet': {
    path: CHEN_PATH,
    prepareScene: (page) => page.getByRole('button', { name: /川堂/ }).click(),
  },
  'detail-text-options': {
    path: CHEN_PATH,
    prepareScene: (page, t) => page.getByRole('button', { name: t('detail:textOptions') }).click(),
  },
  'detail-loading': { ...createDetailRequestScene(() => {}), blockedRequestCount: 1 },
  'detail-unavailable': createDetailRequestScene((route) => route.abort()),
});
