import { createRange, moveRangeBound } from './sequence';

test('a new range ends with the text', () => {
  expect(createRange(141)).toMatchObject({ first: 141, last: 142 });
});

test.each([
  ['first', 20],
  ['last', 2],
])('moving the %s bound past the other to %i moves both', (bound, lineNumber) => {
  expect(moveRangeBound({ first: 5, last: 8 }, bound, lineNumber)).toEqual({
    first: lineNumber,
    last: lineNumber,
  });
});
