import { listFavouriteLists } from '@/user-data/favourites';
import { DEFAULT_LIST_ID, type Records } from '@/user-data/records';
import { DEFAULT_SETTINGS, type Settings } from '@/user-data/settings';
import { getSetting, type UserData } from '@/user-data/userData';

import { CLASSIC_LINES } from './classicLines';
import { getSurname, SURNAMES } from './surnames';
import type { Surname } from './types';

export type StudyScope = Settings['studyScope'];
export type StudyScopeData = Pick<UserData, 'lists' | 'favourites' | 'marks'>;

/** Returns the `studyScope` setting, or its default while it refers to a deleted list. */
export function getStudyScope(data: UserData): StudyScope {
  const scope = getSetting(data, 'studyScope');
  const isListDeleted =
    scope.kind === 'list' && scope.listId !== DEFAULT_LIST_ID && !data.lists.has(scope.listId);
  return isListDeleted ? DEFAULT_SETTINGS.studyScope : scope;
}

function listFavouriteSurnames(listId: string, { lists, favourites }: StudyScopeData): Surname[] {
  // The favourites of the user's other lists are omitted, because sorting them can exceed a frame.
  const candidates = new Map<string, Records['favourites']>();
  favourites.forEach((favourite, key) => {
    if (favourite.listId === listId || !lists.has(favourite.listId)) candidates.set(key, favourite);
  });
  const allLists = listFavouriteLists({ lists, favourites: candidates }, '');
  return allLists.find(({ id }) => id === listId)?.surnameIds.map(getSurname) ?? [];
}

export function listScopeSurnames(scope: StudyScope, data: StudyScopeData): readonly Surname[] {
  switch (scope.kind) {
    case 'top100':
      return SURNAMES.filter(({ popRank }) => popRank !== null && popRank <= 100);
    case 'classic':
      return SURNAMES.filter(({ classicIndex }) => classicIndex !== null);
    case 'all':
      return SURNAMES;
    case 'markedLines':
      return CLASSIC_LINES.filter(({ lineNumber }) => data.marks.has(String(lineNumber)))
        .flatMap(({ surnameIds }) => surnameIds)
        .map(getSurname);
    case 'list':
      return listFavouriteSurnames(scope.listId, data);
  }
}
