import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SurnameList } from '@/catalog/components/SurnameList';
import { Button } from '@/design-system/components/Button';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { useOpenDetail } from '@/routes/useOpenDetail';
import type { FavouriteList } from '@/user-data/favourites';
import { useSetting } from '@/user-data/hooks';
import type { SurnameLayout } from '@/user-data/settings';

import { ArrangeButton } from './ArrangeButton';
import { EmptyList } from './EmptyList';
import { ListActions } from './ListActions';
import { RemoveButton } from './RemoveButton';
import { arrangeFavourites } from '../domain/arrangeFavourites';

interface ListContentProps {
  list: FavouriteList;
  layout: SurnameLayout;
}

export function ListContent({ list, layout }: ListContentProps): ReactElement {
  const { t, i18n } = useTranslation(['favourites', 'common']);
  const { script } = useTheme();
  const openDetail = useOpenDetail();
  const sortOrder = useDeferredValue(useSetting('favouriteSortOrder'));
  const grouping = useDeferredValue(useSetting('favouriteGrouping'));
  const [isEditing, setIsEditing] = useState(false);

  if (list.surnameIds.length === 0) {
    if (isEditing) setIsEditing(false);
    return <EmptyList list={list} />;
  }

  return (
    <SurnameList
      sections={arrangeFavourites(i18n, list.surnameIds, { sortOrder, grouping, script })}
      layout={isEditing ? 'list' : layout}
      onPress={openDetail}
      renderRowButton={
        isEditing ? (surname) => <RemoveButton listId={list.id} surname={surname} /> : undefined
      }
      header={
        <>
          <View className="-mt-3 flex-row items-center justify-between gap-3 pb-1">
            <ArrangeButton />
            <Button
              variant="text"
              label={t(isEditing ? 'common:done' : 'edit')}
              onPress={() => setIsEditing(!isEditing)}
            />
          </View>
          {isEditing && <ListActions list={list} />}
        </>
      }
    />
  );
}
