import { findAdjacentMark } from './marks';

test.each([
  ['next', 7, 30],
  ['next', 30, 3],
  ['previous', 10, 7],
  ['previous', 3, 30],
])('the %s mark from line %i is line %i', (direction, lineNumber, expectedLineNumber) => {
  expect(findAdjacentMark([3, 7, 30], lineNumber, direction)).toBe(expectedLineNumber);
});
