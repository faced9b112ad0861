import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/design-system/components/ActionRow';
import { Button } from '@/design-system/components/Button';
import { RowGroup } from '@/design-system/components/RowGroup';
import { Sheet, type SheetVisibilityProps } from '@/design-system/components/Sheet';
import { ListNameSheet } from '@/user-data/components/ListNameSheet';
import { addFavourite } from '@/user-data/favourites';
import { useUpdateUserData } from '@/user-data/hooks';
import { useFavouriteLists } from '@/user-data/useFavouriteLists';

import { ListCheckbox } from './ListCheckbox';
import { useToggleFavourite } from '../hooks/useToggleFavourite';

interface AddToListSheetProps extends SheetVisibilityProps {
  surnameId: number;
}

export function AddToListSheet({ surnameId, isOpen, onClose }: AddToListSheetProps): ReactElement {
  const { t } = useTranslation(['favourites', 'common']);
  const lists = useFavouriteLists();
  const updateData = useUpdateUserData();
  const toggleFavourite = useToggleFavourite(surnameId);
  const [isCreatingList, setIsCreatingList] = useState(false);

  function addToNewList(listId: string): void {
    void updateData((data, now) => addFavourite(data, { listId, surnameId }, now));
  }

  return (
    <>
      <Sheet title={t('addToList')} isOpen={isOpen} onClose={onClose}>
        <RowGroup>
          {lists.map((list) => (
            <ListCheckbox
              key={list.id}
              list={list}
              isChecked={list.surnameIds.includes(surnameId)}
              onPress={() => toggleFavourite(list)}
            />
          ))}
          <ActionRow icon="add" label={t('newList')} onPress={() => setIsCreatingList(true)} />
        </RowGroup>
        <Button label={t('common:done')} onPress={onClose} />
      </Sheet>
      <ListNameSheet
        isOpen={isCreatingList}
        onClose={() => setIsCreatingList(false)}
        onSaved={addToNewList}
      />
    </>
  );
}
