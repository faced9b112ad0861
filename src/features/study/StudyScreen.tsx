import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';

import { AcademyCards } from './components/AcademyCards';
import { ReciteCard } from './components/ReciteCard';
import { ToolCards } from './components/ToolCards';

export function StudyScreen(): ReactElement {
  const { t } = useTranslation(['study', 'common']);
  const { isLandscape } = useWindowLayout();
  return (
    <Screen
      header={
        <ScreenHeader title={t('common:tabs.Study')} subtitle={t('subtitle')} leading={null} />
      }
    >
      <ScrollContent isWide>
        <View className={clsx('gap-2', isLandscape && 'flex-row')}>
          <ReciteCard />
          <View className={clsx('gap-2', isLandscape && 'flex-1')}>
            <AcademyCards />
          </View>
        </View>
        <ToolCards />
      </ScrollContent>
    </Screen>
  );
}
