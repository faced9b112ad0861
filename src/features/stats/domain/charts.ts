import { listBuckets, type Bucket } from '@/catalog/buckets';
import { compareByPopulation } from '@/catalog/compareByPopulation';
import { SURNAMES } from '@/catalog/surnames';
import type { Surname } from '@/catalog/types';
import type { Script } from '@/i18n/languages';

export const CHART_NAMES = [
  'rank',
  'population',
  'element',
  'strokes',
  'pinyin',
  'province',
] as const;
export type ChartName = (typeof CHART_NAMES)[number];

const RANK_CHART_LENGTH = 20;

export interface ChartItem {
  /** The number of people in the `rank` chart, and the number of surnames in the others. */
  value: number;
  surnames: readonly Surname[];
  /** `null` in the `rank` chart, where each item is one surname. */
  bucket: Bucket | null;
}

export interface Chart {
  name: ChartName;
  items: ChartItem[];
  largestItem: ChartItem;
  /** The number of surnames for which the source has no value. */
  missingCount: number;
}

const MISSING_DATA_PREDICATES: Partial<Record<ChartName, (surname: Surname) => boolean>> = {
  rank: ({ popRank }) => popRank === null,
  population: ({ popRank, countedWithId }) => popRank === null && countedWithId === null,
  province: ({ topProvince }) => topProvince === null,
};

function listItems(name: ChartName, script: Script): ChartItem[] {
  if (name === 'rank') {
    return SURNAMES.filter(({ popRank }) => popRank !== null && popRank <= RANK_CHART_LENGTH)
      .sort(compareByPopulation)
      .map((surname) => ({
        value: surname.popCount ?? 0,
        surnames: [surname],
        bucket: null,
      }));
  }
  const items = listBuckets(name, script).map((bucket) => ({
    value: bucket.surnames.length,
    surnames: bucket.surnames,
    bucket,
  }));
  return name === 'province' ? items.sort((first, second) => second.value - first.value) : items;
}

export function buildChart(name: ChartName, script: Script): Chart {
  const items = listItems(name, script);
  const isMissing = MISSING_DATA_PREDICATES[name];
  return {
    name,
    items,
    largestItem: items.reduce((largest, item) => (item.value > largest.value ? item : largest)),
    missingCount: isMissing ? SURNAMES.filter(isMissing).length : 0,
  };
}
