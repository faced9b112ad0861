import { findMatchRange } from './findMatchRange';

test.each([
  ['Zhāng', 'zha', 'Zhā'],
  ["Ch'en", 'che', "Ch'e"],
  ['Au Yeung', 'auye', 'Au Ye'],
  ['woods; forest', 'fore', 'fore'],
  ['Lǚ', 'lyu', 'Lǚ'],
  ['陇西堂', '隴西', '陇西堂'],
  ['Lee', '이', 'Lee'],
])('in %j, the key %j highlights %j', (text, key, expected) => {
  const { start, end } = findMatchRange(text, key);
  expect(text.slice(start, end)).toBe(expected);
});
