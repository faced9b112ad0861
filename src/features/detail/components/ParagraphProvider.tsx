import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/design-system/components/Sheet';
import { useSheetSelection } from '@/design-system/hooks/useSheetSelection';
import { useServices } from '@/platform/ServicesContext';

import { TextActions } from './TextActions';
import type { TextSelection } from '../domain/playbackItems';
import type { ReadAloud } from '../hooks/useReadAloud';
import { ParagraphContext, type ParagraphContextValue } from '../ParagraphContext';

interface ParagraphProviderProps extends Pick<ParagraphContextValue, 'scrollIntoView'> {
  readAloud: ReadAloud;
  children: ReactNode;
}

/** Connects the paragraphs in `children` to read-aloud and to one sheet of text actions. */
export function ParagraphProvider({
  readAloud: { ownerId, speakSelection },
  scrollIntoView,
  children,
}: ParagraphProviderProps): ReactElement {
  const { t } = useTranslation('detail');
  const { playHaptic } = useServices();
  const { selection, isOpen, openSheet, closeSheet } = useSheetSelection<TextSelection>();

  const context = useMemo<ParagraphContextValue>(
    () => ({
      ownerId,
      scrollIntoView,
      textActionsLabel: t('textActions.open'),
      openTextActions: (paragraph) => {
        playHaptic('selection');
        openSheet(paragraph);
      },
    }),
    [ownerId, scrollIntoView, playHaptic, openSheet, t],
  );

  return (
    <>
      <ParagraphContext value={context}>{children}</ParagraphContext>
      {selection && (
        <Sheet title={t('textActions.title')} isOpen={isOpen} onClose={closeSheet}>
          <TextActions
            selection={selection}
            onSelect={openSheet}
            onSpeak={speakSelection}
            onClose={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}
