import { reviewFlashcard } from '@/features/academy/domain/reviewFlashcard';
import { DEFAULT_LIST_ID } from '@/user-data/records';
import { putRecords, type UserData } from '@/user-data/userData';

import { getSurnameId } from './getSurnameId';
import type { Seed } from './seedStorage';

/** Extends `seed` with a study scope that lists the surnames written `names`, in that order. */
export function createScopeSeed(names: readonly string[], seed: Seed = {}): Seed {
  return {
    settings: { studyScope: { kind: 'list', listId: DEFAULT_LIST_ID }, ...seed.settings },
    addRecords: (data, now) => {
      const favourites = names.map((name, index) => ({
        listId: DEFAULT_LIST_ID,
        surnameId: getSurnameId(name),
        addedAt: now - index,
      }));
      return putRecords(seed.addRecords?.(data, now) ?? data, 'favourites', favourites, now);
    },
  };
}

/** Grades the flashcard of each surname written `names` as Known at `reviewedAt`. */
export function addKnownCards(
  data: UserData,
  names: readonly string[],
  reviewedAt: number,
): UserData {
  return names.reduce(
    (result, name) =>
      reviewFlashcard(result, { surnameId: getSurnameId(name), isKnown: true }, reviewedAt),
    data,
  );
}
