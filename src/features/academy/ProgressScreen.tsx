import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/design-system/components/Button';
import { Card } from '@/design-system/components/Card';
import { ChipGroup } from '@/design-system/components/ChipGroup';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { StateMessage } from '@/design-system/components/StateMessage';
import { VirtualList } from '@/design-system/components/VirtualList';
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
  const records = useMemo(
    () =>
      [...progress.values()]
        .filter(({ state }) => (filter === 'all' ? state !== 'new' : state === filter))
        .sort((first, second) => first.surnameId - second.surnameId),
    [progress, filter],
  );

  return (
    <Screen header={<ScreenHeader title={t('progress.title')} subtitle={t('progress.subtitle')} />}>
      <VirtualList
        data={records}
        keyExtractor={({ surnameId }) => String(surnameId)}
        renderItem={({ item }) => <ProgressRow progress={item} now={now} />}
        ListHeaderComponent={
          <View className="gap-2 pb-2">
            <Card className="p-4">
              <ProgressSummary />
            </Card>
            <ChipGroup
              label={t('progress.filterLabel')}
              options={FILTERS.map((value) => ({ value, label: t(`progress.filter.${value}`) }))}
              value={filter}
              onChange={setFilter}
            />
          </View>
        }
        ListEmptyComponent={
          <StateMessage
            character={filter === 'mastered' ? '熟' : '知'}
            title={t(`progress.emptyTitle.${filter}`)}
            message={t(filter === 'mastered' ? 'progress.howToMaster' : 'progress.howToKnow')}
          >
            <Button
              label={t('progress.openFlashcards')}
              onPress={() => navigation.navigate('Round', { mode: 'flashcard' })}
            />
          </StateMessage>
        }
      />
    </Screen>
  );
}
