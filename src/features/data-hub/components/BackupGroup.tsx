import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionRow } from '@/design-system/components/ActionRow';
import { RowGroup } from '@/design-system/components/RowGroup';
import { useSheetSelection } from '@/design-system/hooks/useSheetSelection';
import { useShowToast } from '@/design-system/toast/ToastContext';
import { useServices } from '@/platform/ServicesContext';
import { useUserDataStore } from '@/user-data/hooks';

import { ImportOutcomeSheet } from './ImportOutcomeSheet';
import { formatBackup, formatBackupFileName } from '../domain/formatBackup';
import { importBackup, type ImportOutcome } from '../importBackup';

export function BackupGroup(): ReactElement {
  const { t } = useTranslation('dataHub');
  const { appInfo, textFiles } = useServices();
  const store = useUserDataStore();
  const showToast = useShowToast();
  const outcomeSheet = useSheetSelection<ImportOutcome>();

  const exportMutation = useMutation({
    mutationFn: async () => {
      // Formatting blocks the thread. The rows must be disabled first, or a second tap is queued.
      await new Promise((resolve) => setTimeout(resolve, 0));
      const now = Date.now();
      const text = formatBackup(store.getState().data, appInfo.version, now);
      await textFiles.shareFile(formatBackupFileName(now), text);
    },
    onError: () => showToast({ message: t('backup.exportFailed') }),
  });
  const importMutation = useMutation({
    mutationFn: () => importBackup(textFiles.pickFile, store),
    onSuccess: (outcome) => {
      if (outcome) outcomeSheet.openSheet(outcome);
    },
  });
  const isBusy = exportMutation.isPending || importMutation.isPending;

  function importAnotherFile(): void {
    outcomeSheet.closeSheet();
    importMutation.mutate();
  }

  return (
    <View>
      <RowGroup title={t('backup.title')} footnote={t('backup.footnote')}>
        <ActionRow
          icon="share-outline"
          tint="teal"
          label={t('backup.export')}
          description={t(exportMutation.isPending ? 'backup.exporting' : 'backup.exportHint')}
          disabled={isBusy}
          onPress={() => exportMutation.mutate()}
        />
        <ActionRow
          icon="download-outline"
          tint="teal"
          label={t('backup.import')}
          description={t(importMutation.isPending ? 'backup.importing' : 'backup.importHint')}
          disabled={isBusy}
          onPress={() => importMutation.mutate()}
        />
      </RowGroup>
      {outcomeSheet.selection && (
        <ImportOutcomeSheet
          outcome={outcomeSheet.selection}
          isOpen={outcomeSheet.isOpen}
          onClose={outcomeSheet.closeSheet}
          onChooseAnotherFile={importAnotherFile}
        />
      )}
    </View>
  );
}
