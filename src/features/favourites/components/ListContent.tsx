import { useMemo, useState, type ReactElement } from 'react';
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
import { ListEditor } from './ListEditor';
import { arrangeFavourites } from '../domain/arrangeFavourites';

interface ListContentProps {
  list: FavouriteList;
  layout: SurnameLayout;
}

export function ListContent({ list, layout }: ListContentProps): ReactElement {
  const { t, i18n } = useTranslation(['favourites', 'common']);
  const { script } = useTheme();
  const openDetail = useOpenDetail();
  const sortOrder = useSetting('favouriteSortOrder');
  const grouping = useSetting('favouriteGrouping');
  const [isEditing, setIsEditing] = useState(false);
  const sections = useMemo(
    () => arrangeFavourites(i18n, list.surnameIds, { sortOrder, grouping, script }),
    [i18n, list.surnameIds, sortOrder, grouping, script],
  );

  if (list.surnameIds.length === 0) {
    if (isEditing) setIsEditing(false);
    return <EmptyList list={list} />;
  }

  const toolbar = (
    <View className="-mt-3 flex-row items-center justify-between gap-3 pb-1">
      <ArrangeButton />
      <Button
        variant="text"
        label={t(isEditing ? 'common:done' : 'edit')}
        onPress={() => setIsEditing(!isEditing)}
      />
    </View>
  );

  return isEditing ? (
    <ListEditor
      list={list}
      surnames={sections.flatMap(({ surnames }) => surnames)}
      header={toolbar}
      onPress={openDetail}
    />
  ) : (
    <SurnameList sections={sections} layout={layout} header={toolbar} onPress={openDetail} />
  );
}
