import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SurnameTile } from '@/catalog/components/SurnameTile';
import { getSurname } from '@/catalog/surnames';
import type { Surname } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { Button } from '@/design-system/components/Button';
import { Columns } from '@/design-system/components/Columns';
import { Overline } from '@/design-system/components/Overline';
import { Sheet, type SheetVisibilityProps } from '@/design-system/components/Sheet';
import { useOpenDetail } from '@/routes/useOpenDetail';

import { getLine } from '../domain/lines';

interface LineSheetProps extends SheetVisibilityProps {
  lineNumber: number;
  onPlay: (lineNumber: number) => void;
}

export function LineSheet({ lineNumber, isOpen, onClose, onPlay }: LineSheetProps): ReactElement {
  const { t } = useTranslation('recite');
  const openDetail = useOpenDetail();
  const surnames = getLine(lineNumber).surnameIds.map(getSurname);

  function openSurname(surname: Surname): void {
    onClose();
    openDetail(surname);
  }

  function playLine(): void {
    onClose();
    onPlay(lineNumber);
  }

  return (
    <Sheet title={t('line', { lineNumber })} isOpen={isOpen} onClose={onClose}>
      {surnames.length > 0 ? (
        <>
          <Overline title={t('row.openSurname')} />
          <Columns columnCount={surnames.length}>
            {surnames.map((surname) => (
              <SurnameTile key={surname.id} surname={surname} onPress={openSurname} />
            ))}
          </Columns>
        </>
      ) : (
        <AppText color="foregroundMuted" className="px-1">
          {t('row.noSurnames')}
        </AppText>
      )}
      <Button icon="play" label={t('row.play')} onPress={playLine} className="mt-1" />
    </Sheet>
  );
}
