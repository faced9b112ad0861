import { useScrollToTop } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';

import { DeferredMount } from '@/design-system/components/DeferredMount';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';

import { AcademyCards } from './components/AcademyCards';
import { ReciteCard } from './components/ReciteCard';
import { ToolCards } from './components/ToolCards';

export function StudyScreen(): ReactElement {
  const { t } = useTranslation(['study', 'common']);
  const { isWide, isLandscape } = useWindowLayout();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen
      header={
        <ScreenHeader title={t('common:tabs.Study')} subtitle={t('subtitle')} leading={null} />
      }
    >
      <ScrollContent ref={scrollViewRef} isWide>
        <View className={isLandscape ? 'flex-row gap-4' : 'gap-2'}>
          <ReciteCard />
          <View className={clsx('gap-5', isLandscape && 'flex-1 justify-between')}>
            <AcademyCards columnCount={isWide && !isLandscape ? 2 : 1} />
            <DeferredMount>
              <ToolCards />
            </DeferredMount>
          </View>
        </View>
      </ScrollContent>
    </Screen>
  );
}
