import { BROWSE_DIMENSIONS } from '@/routes/dimensions';
import { getSurnameId } from '@dev/getSurnameId';

import { getBucketKey, listBuckets, listBucketSurnames } from './buckets';
import { getSurname } from './surnames';

test.each(BROWSE_DIMENSIONS)('the buckets of %s contain each surname once', (dimension) => {
  const surnames = listBuckets(dimension, 'simplified').flatMap((bucket) => bucket.surnames);

  expect([surnames.length, new Set(surnames).size]).toEqual([967, 967]);
});

test.each([...BROWSE_DIMENSIONS, 'province'])(
  'each bucket of %s opens the surnames that it counts',
  (dimension) => {
    for (const bucket of listBuckets(dimension, 'traditional')) {
      expect(listBucketSurnames(bucket, 'traditional')).toEqual(bucket.surnames);
    }
  },
);

test.each([
  ['陈', 'strokes', 'simplified', '7'],
  ['陈', 'strokes', 'traditional', '10'],
  ['欧阳', 'strokes', 'simplified', '14'],
  ['曾', 'pinyin', 'simplified', 'Z'],
  ['万俟', 'pinyin', 'simplified', 'M'],
  ['肖', 'population', 'simplified', 'top100'],
])('%s by %s in the %s script is in bucket %s', (characters, dimension, script, expectedKey) => {
  expect(getBucketKey(dimension, getSurname(getSurnameId(characters)), script)).toBe(expectedKey);
});

test('stroke buckets are in numeric order', () => {
  const keys = listBuckets('strokes', 'simplified').map(({ bucketKey }) => bucketKey);

  expect(keys.slice(7, 11)).toEqual(['8', '9', '10', '11']);
});
