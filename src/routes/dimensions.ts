export const BROWSE_DIMENSIONS = [
  'classicOrder',
  'pinyin',
  'strokes',
  'element',
  'population',
  'origin',
  'compound',
  'collection',
] as const;
export type BrowseDimension = (typeof BROWSE_DIMENSIONS)[number];

/** `province` groups by the largest province, which only ranked surnames have; Stats uses it. */
export type Dimension = BrowseDimension | 'province';

export interface BucketAddress {
  dimension: Dimension;
  bucketKey: string;
}
