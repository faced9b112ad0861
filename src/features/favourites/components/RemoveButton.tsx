import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getSurnameLabel } from '@/catalog/surnameText';
import type { Surname } from '@/catalog/types';
import { IconButton } from '@/design-system/components/IconButton';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { selectFavouriteKeys } from '@/user-data/favourites';
import { useDeleteWithUndo } from '@/user-data/hooks';

interface RemoveButtonProps {
  listId: string;
  surname: Surname;
}

export function RemoveButton({ listId, surname }: RemoveButtonProps): ReactElement {
  const { t } = useTranslation('favourites');
  const { script } = useTheme();
  const deleteWithUndo = useDeleteWithUndo();
  const address = { listId, surnameId: surname.id };
  return (
    <IconButton
      icon="remove-circle"
      variant="plain"
      color="negative"
      label={t('removeSurname', { name: getSurnameLabel(surname, script) })}
      onPress={() => deleteWithUndo('favourite', (data) => selectFavouriteKeys(data, address))}
    />
  );
}
