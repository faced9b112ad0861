import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionRow } from '@/design-system/components/ActionRow';
import { RowGroup } from '@/design-system/components/RowGroup';
import { useShowToast } from '@/design-system/toast/ToastContext';
import { useServices } from '@/platform/ServicesContext';
import { useUserDataStore } from '@/user-data/hooks';

import { ImportOutcomeSheet } from './ImportOutcomeSheet';
import { formatBackup, formatBackupFileName } from '../domain/formatBackup';
import { importBackup } from '../importBackup';

export function BackupGroup(): ReactElement {
  const { t } = useTranslation(['dataHub', 'common']);
  const { appInfo, textFiles } = useServices();
  const store = useUserDataStore();
  const showToast = useShowToast();
  const [isOutcomeOpen, setIsOutcomeOpen] = useState(false);

  const exportMutation = useMutation({
    mutationFn: () => {
      const now = Date.now();
      const text = formatBackup(store.getState().data, appInfo.version, now);
      return textFiles.shareFile(formatBackupFileName(now), text);
    },
    onError: (): void =>
      showToast({
        message: t('backup.exportFailed'),
        action: { label: t('common:retry'), onPress: () => exportMutation.mutate() },
      }),
  });
  const importMutation = useMutation({
    mutationFn: () => importBackup(textFiles.pickFile, store),
    onSuccess: (outcome) => setIsOutcomeOpen(outcome !== null),
  });
  const isBusy = exportMutation.isPending || importMutation.isPending;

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
      {importMutation.data && (
        <ImportOutcomeSheet
          outcome={importMutation.data}
          isOpen={isOutcomeOpen}
          onClose={() => setIsOutcomeOpen(false)}
        />
      )}
    </View>
  );
}
