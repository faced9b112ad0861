import { getBucketKey, listBucketSurnames } from '@/catalog/buckets';
import { SURNAMES } from '@/catalog/surnames';
import type { Surname } from '@/catalog/types';
import type { Script } from '@/i18n/languages';
import type { Dimension } from '@/routes/dimensions';

export interface Neighbours {
  previous: Surname | undefined;
  next: Surname | undefined;
}

function listSequence(
  surname: Surname,
  dimension: Dimension | undefined,
  script: Script,
): readonly Surname[] {
  // The classic is one continuous text, so its sequence crosses bucket boundaries.
  if (dimension === undefined || dimension === 'classicOrder') return SURNAMES;
  const bucketKey = getBucketKey(dimension, surname, script);
  return bucketKey === null ? SURNAMES : listBucketSurnames({ dimension, bucketKey }, script);
}

/** Returns the adjacent surnames in the bucket of `dimension`, or in the whole collection. */
export function findNeighbours(
  surname: Surname,
  dimension: Dimension | undefined,
  script: Script,
): Neighbours {
  const sequence = listSequence(surname, dimension, script);
  const index = sequence.indexOf(surname);
  return { previous: sequence[index - 1], next: sequence[index + 1] };
}
