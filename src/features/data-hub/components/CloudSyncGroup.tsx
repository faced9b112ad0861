import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/design-system/components/ActionRow';
import { RowGroup } from '@/design-system/components/RowGroup';
import { SwitchRow } from '@/design-system/components/SwitchRow';
import { useIsOnline } from '@/platform/useIsOnline';
import { useSetSetting } from '@/user-data/hooks';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { formatTime } from '../domain/formatTime';
import { useCloudSync } from '../sync/CloudSyncContext';

export function CloudSyncGroup(): ReactElement {
  const { t } = useTranslation(['dataHub', 'common']);
  const { uiLanguage } = useReadingPreferences();
  const { isEnabled, status, syncedAt, requestSync } = useCloudSync();
  const saveSetting = useSetSetting();
  const isOnline = useIsOnline();
  const hasFailed = status === 'offline' || status === 'unreadable';
  const description =
    status === 'offline' || (status === 'off' && !isOnline)
      ? t('common:unavailableOffline')
      : t(`sync.status.${status}`, { time: formatTime(syncedAt, uiLanguage) });

  return (
    <RowGroup title={t('sync.title')} footnote={hasFailed ? t('sync.failureFootnote') : undefined}>
      <SwitchRow
        icon={hasFailed ? 'cloud-offline-outline' : 'cloud-outline'}
        tint="indigo"
        label={t('sync.label')}
        description={description}
        value={isEnabled}
        disabled={status === 'unsupported'}
        onChange={(value) => saveSetting('cloudSync', value)}
      />
      {isEnabled && isOnline && (
        <ActionRow
          icon="sync-outline"
          tint="indigo"
          label={t('sync.syncNow')}
          disabled={status === 'syncing'}
          onPress={requestSync}
        />
      )}
    </RowGroup>
  );
}
