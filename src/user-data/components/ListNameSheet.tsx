import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Button } from '@/design-system/components/Button';
import { CharacterCounter } from '@/design-system/components/CharacterCounter';
import { Sheet, type SheetVisibilityProps } from '@/design-system/components/Sheet';
import { SheetTextField } from '@/design-system/components/SheetTextField';
import { useServices } from '@/platform/ServicesContext';

import {
  canCreateList,
  MAX_LIST_COUNT,
  saveList,
  validateListName,
  type FavouriteList,
  type ListNameError,
} from '../favourites';
import { useUpdateUserData, useUserData } from '../hooks';
import { countCharacters, MAX_LIST_NAME_LENGTH } from '../records';
import { useFavouriteLists } from '../useFavouriteLists';

interface ListNameSheetProps extends SheetVisibilityProps {
  /** The list to rename. Without it, the sheet creates a list. */
  list?: FavouriteList;
  onSaved?: (listId: string) => void;
}

/** A name that was typed but not saved is still there when the sheet opens again. */
export function ListNameSheet({
  list,
  isOpen,
  onClose,
  onSaved,
}: ListNameSheetProps): ReactElement {
  const { t } = useTranslation(['favourites', 'common']);
  const { createId } = useServices();
  const updateData = useUpdateUserData();
  const otherLists = useFavouriteLists().filter(({ id }) => id !== list?.id);
  const canSave = useUserData(canCreateList) || list !== undefined;
  const [typedText, setTypedText] = useState<string | null>(null);
  const [error, setError] = useState<ListNameError | null>(null);
  const name = (typedText ?? list?.name ?? '').trim();

  function changeText(text: string): void {
    setTypedText(text);
    setError(null);
  }

  function closeSheet(): void {
    Keyboard.dismiss();
    setError(null);
    onClose();
  }

  function submitName(): void {
    const nameError = validateListName(
      name,
      otherLists.map((otherList) => otherList.name),
    );
    setError(nameError);
    if (nameError !== null) return;

    const id = list?.id ?? createId();
    void updateData((data, now) => saveList(data, { id, name }, now));
    setTypedText(null);
    closeSheet();
    onSaved?.(id);
  }

  return (
    <Sheet title={t(list ? 'renameList' : 'newList')} isOpen={isOpen} onClose={closeSheet}>
      {canSave ? (
        <>
          <SheetTextField
            label={t('listName')}
            placeholder={t('listNameExample')}
            initialText={name}
            errorMessage={error && t(`listNameError.${error}`, { max: MAX_LIST_NAME_LENGTH })}
            counter={<CharacterCounter count={countCharacters(name)} max={MAX_LIST_NAME_LENGTH} />}
            onChangeText={changeText}
            onSubmit={submitName}
          />
          <Button
            label={t(list ? 'common:save' : 'createList')}
            disabled={!isOpen}
            onPress={submitName}
          />
        </>
      ) : (
        <>
          <AppText color="foregroundMuted" className="px-1">
            {t('listLimit', { max: MAX_LIST_COUNT })}
          </AppText>
          <Button label={t('common:storage.acknowledge')} onPress={closeSheet} />
        </>
      )}
    </Sheet>
  );
}
