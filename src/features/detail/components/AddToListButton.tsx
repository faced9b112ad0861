import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBarButton } from '@/design-system/components/BottomBarButton';
import { useSheetSelection } from '@/design-system/hooks/useSheetSelection';

import { AddToListSheet } from './AddToListSheet';

export function AddToListButton({ surnameId }: { surnameId: number }): ReactElement {
  const { t } = useTranslation('favourites');
  // The sheet keeps its surname when continuous play shows the next one behind it.
  const { selection, isOpen, openSheet, closeSheet } = useSheetSelection<number>();
  return (
    <>
      <BottomBarButton
        icon="list-outline"
        label={t('addToList')}
        onPress={() => openSheet(surnameId)}
      />
      {selection !== null && (
        <AddToListSheet surnameId={selection} isOpen={isOpen} onClose={closeSheet} />
      )}
    </>
  );
}
