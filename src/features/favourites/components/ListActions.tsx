import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/design-system/components/Button';
import { ListNameSheet } from '@/user-data/components/ListNameSheet';
import { selectListKeys, type FavouriteList } from '@/user-data/favourites';
import { useDeleteWithUndo } from '@/user-data/hooks';
import { DEFAULT_LIST_ID } from '@/user-data/records';

/** Rename and Delete. The default list has neither. */
export function ListActions({ list }: { list: FavouriteList }): ReactElement | null {
  const { t } = useTranslation('favourites');
  const deleteWithUndo = useDeleteWithUndo();
  const [isRenaming, setIsRenaming] = useState(false);

  if (list.id === DEFAULT_LIST_ID) return null;
  return (
    <View className="flex-row flex-wrap gap-2 pb-3">
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('renameList')}
        onPress={() => setIsRenaming(true)}
        className="grow"
      />
      <Button
        variant="secondary"
        icon="trash-outline"
        label={t('deleteList')}
        onPress={() => deleteWithUndo('list', (data) => selectListKeys(data, list.id))}
        className="grow"
      />
      <ListNameSheet list={list} isOpen={isRenaming} onClose={() => setIsRenaming(false)} />
    </View>
  );
}
