import { findSurnameReading, findSurnamesWithCharacter } from './surnameLookup';

test.each([
  ['a traditional form', '陳', ['陳']],
  ['a variant form', '锺', ['鍾', '鍾離']],
  ['a character of a compound', '欧', ['歐', '歐陽']],
  ['a form that two entries share', '后', ['后', '後']],
  ['a character of no surname', '的', []],
])('%s, %s, finds %j', (_name, character, expectedForms) => {
  expect(findSurnamesWithCharacter(character).map(({ traditional }) => traditional)).toEqual(
    expectedForms,
  );
});

test.each([
  ['俟', { pinyin: 'qí', zhuyin: 'ㄑㄧˊ' }],
  ['長', { pinyin: 'zhǎng', zhuyin: 'ㄓㄤˇ' }],
  ['的', null],
])('the surname reading of %s is %j', (character, expectedReading) => {
  expect(findSurnameReading(character)).toEqual(expectedReading);
});
