import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SurnameRow } from '@/catalog/components/SurnameRow';
import { getSurnameLabel } from '@/catalog/surnameText';
import type { Surname } from '@/catalog/types';
import { IconButton } from '@/design-system/components/IconButton';
import { VirtualList } from '@/design-system/components/VirtualList';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { selectFavouriteKeys, type FavouriteList } from '@/user-data/favourites';
import { useDeleteWithUndo } from '@/user-data/hooks';

import { ListActions } from './ListActions';

interface ListEditorProps {
  list: FavouriteList;
  /** The surnames of `list`, in display order. */
  surnames: readonly Surname[];
  header: ReactElement;
  onPress: (surname: Surname) => void;
}

export function ListEditor({ list, surnames, header, onPress }: ListEditorProps): ReactElement {
  const { t } = useTranslation('favourites');
  const { script } = useTheme();
  const deleteWithUndo = useDeleteWithUndo();

  function removeSurname(surnameId: number): void {
    deleteWithUndo('favourite', (data) =>
      selectFavouriteKeys(data, { listId: list.id, surnameId }),
    );
  }

  return (
    <VirtualList
      data={surnames}
      keyExtractor={({ id }) => String(id)}
      ListHeaderComponent={
        <>
          {header}
          <ListActions list={list} />
        </>
      }
      renderItem={({ item: surname, index }) => (
        <View className="flex-row items-center gap-1">
          <IconButton
            icon="remove-circle"
            variant="plain"
            color="negative"
            label={t('removeSurname', { name: getSurnameLabel(surname, script) })}
            onPress={() => removeSurname(surname.id)}
          />
          <View className="flex-1">
            <SurnameRow
              surname={surname}
              isFirst={index === 0}
              isLast={index === surnames.length - 1}
              onPress={onPress}
            >
              {/* The Remove button leaves no room for the default description. */}
              <></>
            </SurnameRow>
          </View>
        </View>
      )}
    />
  );
}
