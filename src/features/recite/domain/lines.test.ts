import { getLine, getSpokenLine, listCompoundColumns } from './lines';

test.each([
  ['赵钱孙李', 1, []],
  ['万俟司马', 103, [0, 2]],
  ['仉督子车', 120, [2]],
])('the compounds of %s (line %i) start at the columns %j', (text, lineNumber, expectedColumns) => {
  const line = getLine(lineNumber);

  expect([line.hans, listCompoundColumns(line)]).toEqual([text, expectedColumns]);
});

test('the closing line, which has no surname, is spoken as written', () => {
  expect(getSpokenLine(getLine(142))).toBe('百家姓终');
});
