import { findSurnamesWithCharacter } from './findSurnamesWithCharacter';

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
