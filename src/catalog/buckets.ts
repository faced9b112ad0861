import type { i18n as I18n } from 'i18next';

import type { Script } from '@/i18n/languages';
import type { BucketAddress, Dimension } from '@/routes/dimensions';

import { CLASSIC_LINES } from './classicLines';
import { compareByPopulation } from './compareByPopulation';
import { SURNAMES } from './surnames';
import { getStrokeCount } from './surnameText';
import type { Surname } from './types';
import {
  ELEMENTS,
  ORIGIN_TAGS,
  POPULATION_BANDS,
  PROVINCE_CODES,
  type FiveElement,
  type OriginTag,
  type PopulationBand,
  type ProvinceCode,
} from './vocabulary';

export interface Bucket extends BucketAddress {
  surnames: readonly Surname[];
}

interface DimensionDefinition {
  /** Returns `null` for a surname without a value in this dimension. */
  getKey: (surname: Surname, script: Script) => string | null;
  /** Returns the sort index of a bucket. */
  getKeyOrder: (key: string) => number;
  compareSurnames: (first: Surname, second: Surname) => number;
  formatLabel: (t: I18n['t'], key: string) => string;
}

const LINES_PER_BUCKET = 8;

function getIndexIn(keys: readonly string[]): (key: string) => number {
  return (key) => keys.indexOf(key);
}

function compareById(first: Surname, second: Surname): number {
  return first.id - second.id;
}

/** Maps each classic surname's id to the number of the first line of its bucket. */
const FIRST_LINE_BY_SURNAME_ID = new Map(
  CLASSIC_LINES.flatMap(({ surnameIds }, index) =>
    surnameIds.map((id) => [id, String(index - (index % LINES_PER_BUCKET) + 1)] as const),
  ),
);

const DIMENSIONS: Record<Dimension, DimensionDefinition> = {
  classicOrder: {
    getKey: ({ id }) => FIRST_LINE_BY_SURNAME_ID.get(id) ?? 'extended',
    getKeyOrder: (key) => (key === 'extended' ? Infinity : Number(key)),
    compareSurnames: compareById,
    formatLabel: (t, key) =>
      key === 'extended'
        ? t('catalog:bucket.extended')
        : t('catalog:bucket.lines', {
            start: key,
            end: Math.min(Number(key) + LINES_PER_BUCKET - 1, CLASSIC_LINES.length),
          }),
  },
  pinyin: {
    getKey: ({ initial }) => initial,
    getKeyOrder: (key) => key.charCodeAt(0),
    compareSurnames: (first, second) => first.pinyinOrder - second.pinyinOrder,
    formatLabel: (_t, key) => key,
  },
  strokes: {
    getKey: (surname, script) => String(getStrokeCount(surname, script)),
    getKeyOrder: Number,
    compareSurnames: compareByPopulation,
    formatLabel: (t, key) => t('catalog:strokeCount', { count: Number(key) }),
  },
  element: {
    getKey: ({ element }) => element,
    getKeyOrder: getIndexIn(ELEMENTS),
    compareSurnames: compareByPopulation,
    formatLabel: (t, key) => t(`vocabulary:element.${key as FiveElement}`),
  },
  population: {
    getKey: ({ popBand }) => popBand,
    getKeyOrder: getIndexIn(POPULATION_BANDS),
    compareSurnames: compareByPopulation,
    formatLabel: (t, key) => t(`vocabulary:band.${key as PopulationBand}`),
  },
  origin: {
    getKey: ({ originTag }) => originTag,
    getKeyOrder: getIndexIn(ORIGIN_TAGS),
    compareSurnames: compareByPopulation,
    formatLabel: (t, key) => t(`vocabulary:origin.${key as OriginTag}`),
  },
  compound: {
    getKey: ({ isCompound }) => (isCompound ? 'compound' : 'single'),
    getKeyOrder: getIndexIn(['compound', 'single']),
    compareSurnames: compareByPopulation,
    formatLabel: (t, key) => t(`catalog:bucket.${key as 'compound' | 'single'}`),
  },
  collection: {
    getKey: ({ classicIndex }) => (classicIndex === null ? 'extended' : 'classic'),
    getKeyOrder: getIndexIn(['classic', 'extended']),
    compareSurnames: compareById,
    formatLabel: (t, key) => t(`catalog:bucket.${key as 'classic' | 'extended'}`),
  },
  province: {
    getKey: ({ topProvince }) => topProvince,
    getKeyOrder: getIndexIn(PROVINCE_CODES),
    compareSurnames: compareByPopulation,
    formatLabel: (t, key) => t(`provinces:${key as ProvinceCode}`),
  },
};

export function getBucketKey(
  dimension: Dimension,
  surname: Surname,
  script: Script,
): string | null {
  return DIMENSIONS[dimension].getKey(surname, script);
}

/** Returns the non-empty buckets in order. Each keeps the order of `surnames`. */
export function groupIntoBuckets(
  surnames: readonly Surname[],
  dimension: Dimension,
  script: Script,
): Bucket[] {
  const { getKey, getKeyOrder } = DIMENSIONS[dimension];
  const surnamesByKey = new Map<string, Surname[]>();
  for (const surname of surnames) {
    const key = getKey(surname, script);
    if (key === null) continue;
    const members = surnamesByKey.get(key);
    if (members) members.push(surname);
    else surnamesByKey.set(key, [surname]);
  }
  return Array.from(surnamesByKey, ([bucketKey, members]) => ({
    dimension,
    bucketKey,
    surnames: members,
  })).sort((first, second) => getKeyOrder(first.bucketKey) - getKeyOrder(second.bucketKey));
}

/** Groups the whole collection. */
export function listBuckets(dimension: Dimension, script: Script): Bucket[] {
  return groupIntoBuckets(
    [...SURNAMES].sort(DIMENSIONS[dimension].compareSurnames),
    dimension,
    script,
  );
}

export function listBucketSurnames(
  { dimension, bucketKey }: BucketAddress,
  script: Script,
): Surname[] {
  const { getKey, compareSurnames } = DIMENSIONS[dimension];
  return SURNAMES.filter((surname) => getKey(surname, script) === bucketKey).sort(compareSurnames);
}

export function formatBucketLabel({ t }: I18n, { dimension, bucketKey }: BucketAddress): string {
  return DIMENSIONS[dimension].formatLabel(t, bucketKey);
}
