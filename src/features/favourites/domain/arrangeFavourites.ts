import type { i18n as I18n } from 'i18next';

import { formatBucketLabel, groupIntoBuckets } from '@/catalog/buckets';
import type { SurnameSection } from '@/catalog/components/SurnameList';
import { getSurname } from '@/catalog/surnames';
import { getStrokeCount } from '@/catalog/surnameText';
import type { Surname } from '@/catalog/types';
import type { Script } from '@/i18n/languages';
import type { Settings } from '@/user-data/settings';

interface Arrangement {
  sortOrder: Settings['favouriteSortOrder'];
  grouping: Settings['favouriteGrouping'];
  script: Script;
}

type Comparator = (first: Surname, second: Surname, script: Script) => number;

const COMPARATORS: Record<Exclude<Arrangement['sortOrder'], 'dateAdded'>, Comparator> = {
  classic: (first, second) => first.id - second.id,
  pinyin: (first, second) => first.pinyinOrder - second.pinyinOrder,
  strokes: (first, second, script) =>
    getStrokeCount(first, script) - getStrokeCount(second, script) || first.id - second.id,
};

const GROUPING_DIMENSIONS = { initial: 'pinyin', element: 'element' } as const;

/** Sorts and groups `surnameIds`, which must be in `dateAdded` order. */
export function arrangeFavourites(
  i18n: I18n,
  surnameIds: readonly number[],
  { sortOrder, grouping, script }: Arrangement,
): SurnameSection[] {
  const surnames = surnameIds.map(getSurname);
  if (sortOrder !== 'dateAdded')
    surnames.sort((first, second) => COMPARATORS[sortOrder](first, second, script));
  if (grouping === 'none') return [{ surnames }];
  return groupIntoBuckets(surnames, GROUPING_DIMENSIONS[grouping], script).map((bucket) => ({
    title: formatBucketLabel(i18n, bucket),
    surnames: bucket.surnames,
  }));
}
