import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/design-system/components/IconButton';
import { useFavouriteLists } from '@/user-data/useFavouriteLists';

import { useToggleFavourite } from '../hooks/useToggleFavourite';

export function FavouriteButton({ surnameId }: { surnameId: number }): ReactElement {
  const { t } = useTranslation('favourites');
  const defaultList = useFavouriteLists()[0]!;
  const toggleFavourite = useToggleFavourite(surnameId);
  const isFavourite = defaultList.surnameIds.includes(surnameId);
  return (
    <IconButton
      icon={isFavourite ? 'bookmark' : 'bookmark-outline'}
      color={isFavourite ? 'accent' : 'foreground'}
      label={t(isFavourite ? 'removeFavourite' : 'addFavourite')}
      onPress={() => toggleFavourite(defaultList)}
    />
  );
}
