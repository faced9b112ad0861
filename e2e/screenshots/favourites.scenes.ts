import { getSurnameId } from '@dev/getSurnameId';
import { seedLists, seedNotes } from '@dev/seedRecords';

import { defineScenes } from '../support/defineScenes';

const CHEN_PATH = `surname/${getSurnameId('陈')}`;

const addLists = seedLists([
  { surnames: ['陈', '欧阳', '林', '黄', '吴', '曾', '何', '梅', '司马', '李'] },
  { name: 'Family 家人', surnames: ['陈', '欧阳', '黄'] },
  { name: 'Classmates from Year 9, Penang' },
]);

const addNotes = seedNotes([
  [
    '陈',
    'Grandfather’s plaque reads 颍川堂. He left Taishan in 1949 and spelled it Chin.\nAsk Auntie May for the clan book.',
  ],
  ['欧阳', '外婆姓欧阳，老家在江西吉安。'],
  ['林', 'Two trees side by side make a wood. '.repeat(12)],
]);

function pressButtons(...messageKeys) {
  return async (page, t) => {
    for (const key of messageKeys)
      await page
        .getByRole('button', { name: t(key) })
        .last()
        .click();
  };
}

const favourites = { path: 'favourites', addRecords: addLists };
const detail = { path: CHEN_PATH, addRecords: addLists };
const noteEditor = { path: `${CHEN_PATH}/note` };

defineScenes({
  'favourites-empty': { path: 'favourites' },
  'favourites-list': favourites,
  'favourites-grid': {
    ...favourites,
    settings: { favouriteLayout: 'grid', favouriteGrouping: 'element' },
  },
  'favourites-card': { ...favourites, settings: { favouriteLayout: 'card' } },
  'favourites-arrange': { ...favourites, prepareScene: pressButtons('favourites:arrange') },
  'favourites-edit': {
    ...favourites,
    prepareScene: async (page, t) => {
      await page.getByRole('radio', { name: 'Family' }).click();
      await pressButtons('favourites:edit')(page, t);
    },
  },
  'favourites-empty-list': {
    ...favourites,
    prepareScene: (page) => page.getByRole('radio', { name: 'Classmates' }).click(),
  },
  'favourites-new-list': { ...favourites, prepareScene: pressButtons('favourites:newList') },
  'favourites-name-error': {
    ...favourites,
    prepareScene: async (page, t) => {
      await pressButtons('favourites:newList')(page, t);
      await page.locator('input:focus').waitFor();
      await pressButtons('favourites:createList')(page, t);
    },
  },
  'favourites-list-limit': {
    path: 'favourites',
    addRecords: seedLists(
      Array.from({ length: 49 }, (_, index) => ({ name: `List ${index + 1}` })),
    ),
    prepareScene: pressButtons('favourites:newList'),
  },
  'favourites-add-to-list': { ...detail, prepareScene: pressButtons('favourites:addToList') },
  'favourites-add-to-new-list': {
    ...detail,
    prepareScene: pressButtons('favourites:addToList', 'favourites:newList'),
  },
  'favourites-undo': { ...detail, prepareScene: pressButtons('favourites:removeFavourite') },
  'notes-empty': { path: 'notes' },
  'notes-list': { path: 'notes', addRecords: addNotes },
  'notes-detail': { path: CHEN_PATH, addRecords: addNotes },
  'notes-editor-new': noteEditor,
  'notes-editor': { ...noteEditor, addRecords: addNotes },
  'notes-editor-over-limit': {
    ...noteEditor,
    prepareScene: (page) =>
      page.getByRole('textbox').fill('The family left Taishan in 1949. '.repeat(62)),
  },
});
