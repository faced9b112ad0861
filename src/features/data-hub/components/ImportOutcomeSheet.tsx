import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '@/design-system/components/AppText';
import { Button } from '@/design-system/components/Button';
import { RowContent } from '@/design-system/components/RowContent';
import { RowGroup } from '@/design-system/components/RowGroup';
import { Sheet, type SheetVisibilityProps } from '@/design-system/components/Sheet';
import { useUserDataStore } from '@/user-data/hooks';

import { ImportSummaryTable } from './ImportSummaryTable';
import { describeImportOutcome } from '../domain/describeImportOutcome';
import type { ImportOutcome } from '../importBackup';

interface ImportOutcomeSheetProps extends SheetVisibilityProps {
  outcome: ImportOutcome;
}

export function ImportOutcomeSheet({
  outcome: initialOutcome,
  isOpen,
  onClose,
}: ImportOutcomeSheetProps): ReactElement {
  const { t, i18n } = useTranslation(['dataHub', 'common']);
  const store = useUserDataStore();
  const { isPersistent, saveChanges } = store.getState();
  const hasWriteError = useStore(store, (state) => state.hasWriteError);
  // Any later successful save also stores the imported records.
  const isSavedLater = initialOutcome.status === 'unsaved' && isPersistent && !hasWriteError;
  const outcome: ImportOutcome = isSavedLater
    ? { ...initialOutcome, status: 'saved' }
    : initialOutcome;
  const { title, message } = describeImportOutcome(i18n, outcome, isPersistent);

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <AppText role="alert" color="foregroundMuted" className="px-1">
        {message}
      </AppText>
      {outcome.status === 'failed' ? (
        <RowGroup>
          <RowContent icon="shield-checkmark-outline" tint="teal" label={t('import.unchanged')} />
        </RowGroup>
      ) : (
        <ImportSummaryTable summary={outcome.summary} />
      )}
      {outcome.status === 'unsaved' && isPersistent ? (
        <Button icon="refresh" label={t('import.retrySave')} onPress={saveChanges} />
      ) : (
        <Button label={t('common:done')} onPress={onClose} />
      )}
    </Sheet>
  );
}
