import { clsx } from 'clsx';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Button } from '@/design-system/components/Button';
import { Card } from '@/design-system/components/Card';
import { ChipGroup } from '@/design-system/components/ChipGroup';
import { DeferredMount } from '@/design-system/components/DeferredMount';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { StateMessage } from '@/design-system/components/StateMessage';
import { VirtualList } from '@/design-system/components/VirtualList';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { useCurrentMinute } from '@/platform/useCurrentMinute';
import type { ScreenProps } from '@/routes/params';
import { ProgressSummary } from '@/user-data/components/ProgressSummary';
import { useUserData } from '@/user-data/hooks';

import { ProgressRow } from './components/ProgressRow';

const FILTERS = ['all', 'known', 'mastered'] as const;

export function ProgressScreen({ navigation }: ScreenProps<'Progress'>): ReactElement {
  const { t } = useTranslation('academy');
  const progress = useUserData((data) => data.progress);
  const now = useCurrentMinute();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const listFilter = useDeferredValue(filter);
  const { isWide } = useWindowLayout();
  const columnCount = isWide ? 2 : 1;
  const knownRecords = [...progress.values()]
    .filter(({ state }) => state !== 'new')
    .sort((first, second) => first.surnameId - second.surnameId);
  const records = knownRecords.filter(({ state }) => listFilter === 'all' || state === listFilter);

  const header = <ScreenHeader title={t('progress.title')} subtitle={t('progress.subtitle')} />;
  const emptyState = (
    <StateMessage
      character={listFilter === 'mastered' ? '熟' : '知'}
      title={t(`progress.emptyTitle.${listFilter}`)}
      message={t(listFilter === 'mastered' ? 'progress.howToMaster' : 'progress.howToKnow')}
    >
      <Button
        label={t('progress.openFlashcards')}
        onPress={() => navigation.navigate('Round', { mode: 'flashcard' })}
      />
    </StateMessage>
  );

  if (knownRecords.length === 0) {
    return (
      <Screen header={header}>
        <ScrollContent>{emptyState}</ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <DeferredMount>
        <VirtualList
          key={columnCount}
          isWide={isWide}
          numColumns={columnCount}
          data={records}
          keyExtractor={({ surnameId }) => String(surnameId)}
          renderItem={({ item, index }) => (
            <View className={clsx(isWide && (index % 2 === 0 ? 'pr-3' : 'pl-3'))}>
              <ProgressRow progress={item} now={now} />
            </View>
          )}
          ListHeaderComponent={
            <View className="gap-2 pb-2">
              <Card className="gap-3 p-4">
                <ProgressSummary />
                <AppText variant="caption" color="foregroundSubtle">
                  {t('progress.masteredHint')}
                </AppText>
              </Card>
              <ChipGroup
                label={t('progress.filterLabel')}
                options={FILTERS.map((value) => ({ value, label: t(`progress.filter.${value}`) }))}
                value={filter}
                onChange={setFilter}
              />
            </View>
          }
          ListEmptyComponent={emptyState}
        />
      </DeferredMount>
    </Screen>
  );
}
