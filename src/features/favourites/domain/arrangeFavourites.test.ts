import { createI18n } from '@/i18n/createI18n';
import { getSurnameId } from '@dev/getSurnameId';

import { arrangeFavourites } from './arrangeFavourites';

const SURNAME_IDS = ['曾', '林', '陈', '王', '赵'].map(getSurnameId);

function listSections(arrangement) {
  return arrangeFavourites(createI18n('en'), SURNAME_IDS, {
    grouping: 'none',
    script: 'simplified',
    ...arrangement,
  }).map(({ title, surnames }) => [title, surnames.map(({ hanzi }) => hanzi).join('')]);
}

test.each([
  ['dateAdded', 'simplified', '曾林陈王赵'],
  ['classic', 'simplified', '赵王陈林曾'],
  ['pinyin', 'simplified', '陈林王曾赵'],
  ['strokes', 'simplified', '王陈林赵曾'],
  ['strokes', 'traditional', '王林陈曾赵'],
])('the %s order in the %s script is %s', (sortOrder, script, expected) => {
  expect(listSections({ sortOrder, script })).toEqual([[undefined, expected]]);
});

test('each group keeps the sort order', () => {
  expect(listSections({ sortOrder: 'classic', grouping: 'initial' })).toEqual([
    ['C', '陈'],
    ['L', '林'],
    ['W', '王'],
    ['Z', '赵曾'],
  ]);
});
