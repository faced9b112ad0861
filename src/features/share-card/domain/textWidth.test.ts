import { computeBalancedWidth } from './textWidth';

test.each([
  [10, 110],
  [19, 200],
  [22, 120],
  [42, 150],
])('%i characters of width 10 in a box of width 200 wrap at %i', (characterCount, expected) => {
  expect(computeBalancedWidth('字'.repeat(characterCount), 10, 200)).toBe(expected);
});
