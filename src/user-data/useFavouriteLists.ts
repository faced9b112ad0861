import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { listFavouriteLists, type FavouriteList } from './favourites';
import { useUserData } from './hooks';

/** Returns each list with its surnames. The default list is first and has a translated name. */
export function useFavouriteLists(): FavouriteList[] {
  const { t } = useTranslation('favourites');
  const lists = useUserData((data) => data.lists);
  const favourites = useUserData((data) => data.favourites);
  return useMemo(
    () => listFavouriteLists({ lists, favourites }, t('defaultList')),
    [lists, favourites, t],
  );
}
