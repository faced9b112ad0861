import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionRow } from '@/design-system/components/ActionRow';
import { RowGroup } from '@/design-system/components/RowGroup';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { useServices } from '@/platform/ServicesContext';

import { BackupGroup } from './components/BackupGroup';
import { ClearRow } from './components/ClearRow';
import { CloudSyncGroup } from './components/CloudSyncGroup';
import { DataOverviewCard } from './components/DataOverviewCard';
import { SearchIndexGroup } from './components/SearchIndexGroup';
import { CLEAR_TARGETS } from './domain/clearTargets';

export function DataHubScreen(): ReactElement {
  const { t } = useTranslation('dataHub');
  const navigation = useNavigation();
  const { appInfo } = useServices();
  const { isWide } = useWindowLayout();
  const columnClassName = clsx('gap-5', isWide && 'flex-1');

  return (
    <Screen header={<ScreenHeader title={t('title')} subtitle={t('subtitle')} />}>
      <ScrollContent isWide>
        <View className={clsx('gap-5', isWide && 'flex-row')}>
          <View className={columnClassName}>
            <View className="gap-2">
              <DataOverviewCard />
              <RowGroup>
                <ActionRow
                  icon="time-outline"
                  label={t('history.title')}
                  onPress={() => navigation.navigate('History')}
                />
              </RowGroup>
            </View>
            <BackupGroup />
          </View>
          <View className={columnClassName}>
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
          </View>
        </View>
      </ScrollContent>
    </Screen>
  );
}
