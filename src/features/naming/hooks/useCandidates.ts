import { useMemo, useState } from 'react';

import type { Surname } from '@/catalog/types';

import type { NameCriteria } from '../domain/criteria';
import { rankNames } from '../domain/rankNames';
import { selectCandidates } from '../domain/selectCandidates';
import type { GivenName, NameList } from '../domain/types';

interface Candidates {
  candidates: GivenName[];
  matchCount: number;
  showNextPage: () => void;
}

/**
 * Returns to one page whenever `surname` or `criteria` changes. There are no candidates while
 * `criteria` is `null`.
 */
export function useCandidates(
  list: NameList,
  surname: Surname,
  criteria: NameCriteria | null,
): Candidates {
  const rankedNames = useMemo(
    () => (criteria ? rankNames(list, surname, criteria) : []),
    [list, surname, criteria],
  );
  const [paging, setPaging] = useState({ rankedNames, pageCount: 1 });
  const pageCount = paging.rankedNames === rankedNames ? paging.pageCount : 1;
  return {
    candidates: selectCandidates(rankedNames, pageCount),
    matchCount: rankedNames.length,
    showNextPage: () => setPaging({ rankedNames, pageCount: pageCount + 1 }),
  };
}
