import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionRow } from '@/design-system/components/ActionRow';
import { RowGroup } from '@/design-system/components/RowGroup';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { SplitContent } from '@/design-system/components/SplitContent';
import { useServices } from '@/platform/ServicesContext';
import type { ScreenProps } from '@/routes/params';

import { BackupGroup } from './components/BackupGroup';
import { ClearRow } from './components/ClearRow';
import { CloudSyncGroup } from './components/CloudSyncGroup';
import { DataOverviewCard } from './components/DataOverviewCard';
import { SearchIndexGroup } from './components/SearchIndexGroup';
import { CLEAR_TARGETS } from './domain/clearTargets';

export function DataHubScreen({ navigation }: ScreenProps<'DataHub'>): ReactElement {
  const { t } = useTranslation('dataHub');
  const { appInfo } = useServices();

  return (
    <Screen header={<ScreenHeader title={t('title')} subtitle={t('subtitle')} />}>
      <SplitContent
        primary={
          <>
            <View className="gap-2">
              <DataOverviewCard />
              <RowGroup>
                <ActionRow
                  icon="time-outline"
                  label={t('history.title')}
                  description={t('history.hint')}
                  onPress={() => navigation.navigate('History')}
                />
              </RowGroup>
            </View>
            <BackupGroup />
          </>
        }
        secondary={
          <>
            <CloudSyncGroup />
            <SearchIndexGroup />
            <RowGroup title={t('clear.title')}>
              {CLEAR_TARGETS.map((target) => (
                <ClearRow key={target} target={target} />
              ))}
            </RowGroup>
            <RowGroup>
              <ActionRow
                icon="ribbon-outline"
                label={t('credits.title')}
                valueText={t('credits.version', { version: appInfo.version })}
                onPress={() => navigation.navigate('Credits')}
              />
            </RowGroup>
          </>
        }
      />
    </Screen>
  );
}
