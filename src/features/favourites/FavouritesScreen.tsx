import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LayoutButton } from '@/catalog/components/LayoutButton';
import { ChipGroup } from '@/design-system/components/ChipGroup';
import { DeferredMount } from '@/design-system/components/DeferredMount';
import { IconButton } from '@/design-system/components/IconButton';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { ListNameSheet } from '@/user-data/components/ListNameSheet';
import { useSettingControl } from '@/user-data/hooks';
import { DEFAULT_LIST_ID } from '@/user-data/records';
import { useFavouriteLists } from '@/user-data/useFavouriteLists';

import { ListContent } from './components/ListContent';

export function FavouritesScreen(): ReactElement {
  const { t } = useTranslation(['favourites', 'catalog', 'common']);
  const lists = useFavouriteLists();
  const layoutControl = useSettingControl('favouriteLayout');
  const [selectedListId, setSelectedListId] = useState(DEFAULT_LIST_ID);
  const [isCreatingList, setIsCreatingList] = useState(false);
  const selectedList = lists.find(({ id }) => id === selectedListId) ?? lists[0]!;
  const deferredList = useDeferredValue(selectedList);
  const deferredLayout = useDeferredValue(layoutControl.value);
  const surnameCount = new Set(lists.flatMap(({ surnameIds }) => surnameIds)).size;
  const summary = `${t('catalog:surnameCount', { count: surnameCount })} · ${t('listCount', { count: lists.length })}`;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('common:tabs.Favourites')}
          subtitle={surnameCount > 0 ? summary : t('noFavourites')}
          leading={null}
          actions={
            <>
              {surnameCount > 0 && <LayoutButton {...layoutControl} />}
              <IconButton icon="add" label={t('newList')} onPress={() => setIsCreatingList(true)} />
            </>
          }
        />
      }
    >
      {lists.length > 1 && (
        <View className="pt-2">
          <ChipGroup
            isScrollable
            label={t('lists')}
            options={lists.map(({ id, name, surnameIds }) => ({
              value: id,
              label: `${name} · ${surnameIds.length}`,
              isUserText: true,
            }))}
            value={selectedList.id}
            onChange={setSelectedListId}
          />
        </View>
      )}
      <DeferredMount>
        {/* The key ends editing when the user chooses another list or layout. */}
        <ListContent
          key={`${deferredList.id}-${deferredLayout}`}
          list={deferredList}
          layout={deferredLayout}
        />
      </DeferredMount>
      <ListNameSheet
        isOpen={isCreatingList}
        onClose={() => setIsCreatingList(false)}
        onSaved={setSelectedListId}
      />
    </Screen>
  );
}
