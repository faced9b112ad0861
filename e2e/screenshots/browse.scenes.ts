import { defineScenes } from '../support/defineScenes';

defineScenes({
  'browse-classic': { path: 'browse' },
  'browse-element': { path: 'browse', settings: { browseDimension: 'element' } },
  'browse-origin': { path: 'browse', settings: { browseDimension: 'origin' } },
  'bucket-empty': { path: 'browse/strokes/64' },
  'bucket-layout': {
    path: 'browse/origin/ancientClan',
    settings: { phoneColumnCount: 2, phoneticSystem: 'zhuyin' },
    prepareScene: (page, t) =>
      page.getByRole('button', { name: t('catalog:layout.label') }).click(),
  },
  'search-full-name': { path: 'search?q=Jackie Chan' },
  'search-typo': { path: 'search?q=zhnag' },
  'search-hall': { path: 'search?q=颍川堂' },
  'search-picker': { path: 'picker/mySurname' },
  'search-unavailable': {
    path: 'browse',
    prepareScene: async (page, t) => {
      await page.route(/searchIndex.*\.dat/, (route) => route.abort());
      await page.getByRole('button', { name: t('common:search') }).click();
      await page.getByRole('searchbox').fill('Ng');
    },
  },
});
