import { getSurnameId } from '@dev/getSurnameId';

import { getSurname } from './surnames';

test.each([
  ['曾', 'zēng'],
  ['单', 'shàn'],
  ['仇', 'qiú'],
  ['查', 'zhā'],
  ['区', 'ōu'],
  ['朴', 'piáo'],
  ['解', 'xiè'],
  ['种', 'chóng'],
  ['万俟', 'mò qí'],
  ['尉迟', 'yù chí'],
  ['单于', 'chán yú'],
])('%s has the surname reading %s', (characters, expectedPinyin) => {
  expect(getSurname(getSurnameId(characters)).pinyin).toBe(expectedPinyin);
});

test.each([
  [149, '鍾'],
  [181, '郁'],
  [284, '鬱'],
  [398, '后'],
  [480, '後'],
])('entry %i has the traditional form %s', (id, expectedForm) => {
  expect(getSurname(id).traditional).toBe(expectedForm);
});
