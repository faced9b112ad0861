import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SurnameDetail } from '@/catalog/types';
import { Sheet } from '@/design-system/components/Sheet';
import { useSheetSelection } from '@/design-system/hooks/useSheetSelection';
import { useServices } from '@/platform/ServicesContext';

import { TextActions } from './TextActions';
import type { TextSelection } from '../domain/playbackItems';
import type { ReadAloud } from '../hooks/useReadAloud';
import { ParagraphContext, type ParagraphContextValue } from '../ParagraphContext';

interface ParagraphProviderProps extends Pick<ParagraphContextValue, 'scrollIntoView'> {
  detail: SurnameDetail | null;
  readAloud: ReadAloud;
  children: ReactNode;
}

/** Connects the paragraphs in `children` to read-aloud and to one sheet of text actions. */
export function ParagraphProvider({
  detail,
  readAloud: { ownerId, speakSelection },
  scrollIntoView,
  children,
}: ParagraphProviderProps): ReactElement {
  const { t } = useTranslation('detail');
  const { playHaptic } = useServices();
  const { selection, isOpen, openSheet, closeSheet } = useSheetSelection<TextSelection>();

  function openTextActions(paragraph: TextSelection): void {
    playHaptic('selection');
    openSheet(paragraph);
  }

  const context = {
    ownerId,
    scrollIntoView,
    openTextActions,
    textActionsLabel: t('textActions.open'),
  };

  return (
    <>
      <ParagraphContext value={context}>{children}</ParagraphContext>
      {selection && (
        <Sheet title={t('textActions.title')} isOpen={isOpen} onClose={closeSheet}>
          <TextActions
            selection={selection}
            onSelect={openSheet}
            onSpeak={() => speakSelection(selection, detail)}
            onClose={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}
