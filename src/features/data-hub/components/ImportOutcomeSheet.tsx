import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '@/design-system/components/AppText';
import { Button } from '@/design-system/components/Button';
import { RowContent } from '@/design-system/components/RowContent';
import { RowGroup } from '@/design-system/components/RowGroup';
import { Sheet, type SheetVisibilityProps } from '@/design-system/components/Sheet';
import { useAnnouncement } from '@/design-system/hooks/useAnnouncement';
import { RetrySaveButton } from '@/user-data/components/RetrySaveButton';
import { useUserDataStore } from '@/user-data/hooks';

import { ImportSummaryTable } from './ImportSummaryTable';
import { describeImportOutcome } from '../domain/describeImportOutcome';
import type { ImportOutcome } from '../importBackup';

interface ImportOutcomeSheetProps extends SheetVisibilityProps {
  outcome: ImportOutcome;
  onChooseAnotherFile: () => void;
}

export function ImportOutcomeSheet({
  outcome: initialOutcome,
  isOpen,
  onClose,
  onChooseAnotherFile,
}: ImportOutcomeSheetProps): ReactElement {
  const { t } = useTranslation(['dataHub', 'common']);
  const store = useUserDataStore();
  const isPersistent = useStore(store, (state) => state.isPersistent);
  const hasWriteError = useStore(store, (state) => state.hasWriteError);
  // Any later successful save also stores the imported records.
  const isSavedLater = initialOutcome.status === 'unsaved' && isPersistent && !hasWriteError;
  const outcome: ImportOutcome = isSavedLater
    ? { ...initialOutcome, status: 'saved' }
    : initialOutcome;
  const { title, message } = describeImportOutcome(t, outcome, isPersistent);
  useAnnouncement(isOpen ? `${title}\n${message}` : null);

  function renderAction(): ReactElement {
    if (outcome.status === 'unsaved' && isPersistent)
      return <RetrySaveButton label={t('import.retrySave')} />;
    if (outcome.status === 'failed' && outcome.error.kind !== 'newerVersion')
      return (
        <Button
          label={t('import.chooseAnother')}
          disabled={!isOpen}
          onPress={onChooseAnotherFile}
        />
      );
    return <Button label={t('common:done')} onPress={onClose} />;
  }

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
      {renderAction()}
    </Sheet>
  );
}
