import { useTranslation } from 'react-i18next';

import { listFavouriteLists, type FavouriteList } from './favourites';
import { useUserData } from './hooks';
import type { UserData } from './userData';

interface CacheEntry {
  lists: UserData['lists'];
  defaultListName: string;
  result: FavouriteList[];
}

/** Shared by all components, so that opening a Detail does not sort the favourites again. */
const cache = new WeakMap<UserData['favourites'], CacheEntry>();

function getCachedLists(
  { lists, favourites }: Pick<UserData, 'lists' | 'favourites'>,
  defaultListName: string,
): FavouriteList[] {
  const entry = cache.get(favourites);
  if (entry?.lists === lists && entry.defaultListName === defaultListName) return entry.result;
  const result = listFavouriteLists({ lists, favourites }, defaultListName);
  cache.set(favourites, { lists, defaultListName, result });
  return result;
}

/** Returns each list with its surnames. The default list is first and has a translated name. */
export function useFavouriteLists(): FavouriteList[] {
  const { t } = useTranslation('favourites');
  const lists = useUserData((data) => data.lists);
  const favourites = useUserData((data) => data.favourites);
  return getCachedLists({ lists, favourites }, t('defaultList'));
}
