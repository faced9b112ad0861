import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system/components/Button';
import { DeferredMount } from '@/design-system/components/DeferredMount';
import { IconButton } from '@/design-system/components/IconButton';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { StateMessage } from '@/design-system/components/StateMessage';
import type { ScreenProps } from '@/routes/params';
import { useUserData } from '@/user-data/hooks';

import { ClearSheet } from './components/ClearSheet';
import { HistoryList } from './components/HistoryList';
import { groupReadsByDay } from './domain/groupReadsByDay';

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const { t } = useTranslation('dataHub');
  const [isConfirming, setIsConfirming] = useState(false);
  // Opening a surname records a read, which must not delay the first frame of its page.
  const reads = useDeferredValue(useUserData((data) => data.reads));
  const days = groupReadsByDay(reads);
  const hasReads = reads.size > 0;
  const subtitle = [
    t('history.readCount', { count: reads.size }),
    t('history.dayCount', { count: days.length }),
  ].join(' · ');

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('history.title')}
          subtitle={hasReads ? subtitle : undefined}
          actions={
            hasReads && (
              <IconButton
                icon="trash-outline"
                label={t('clear.history.label')}
                onPress={() => setIsConfirming(true)}
              />
            )
          }
        />
      }
    >
      {hasReads ? (
        <DeferredMount>
          <HistoryList days={days} />
        </DeferredMount>
      ) : (
        <ScrollContent>
          <StateMessage
            character="史"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          >
            <Button
              label={t('history.browse')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Browse' })}
            />
          </StateMessage>
        </ScrollContent>
      )}
      <ClearSheet target="history" isOpen={isConfirming} onClose={() => setIsConfirming(false)} />
    </Screen>
  );
}
