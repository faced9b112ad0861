import { getSurname } from '@/catalog/surnames';
import { getSurnameId } from '@dev/getSurnameId';

import { getPreviewSize } from './getPreviewSize';

test.each([
  [['王', '李'], 1, 5],
  [['王', '欧阳'], 1, 4],
  [['王', '李'], 1.6, 4],
])('a phone previews %j at text scale %d in %i columns', (names, textScale, expectedCount) => {
  const surnames = names.map(getSurnameId).map(getSurname);

  expect(getPreviewSize(surnames, { width: 390, height: 20 }, textScale).columnCount).toBe(
    expectedCount,
  );
});

test.each([
  [20, 1],
  [300, 3],
  [1000, 6],
])('a card area of height %i has %i rows', (height, expectedCount) => {
  expect(getPreviewSize([], { width: 390, height }, 1).rowCount).toBe(expectedCount);
});
