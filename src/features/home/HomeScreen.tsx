import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SearchButton } from '@/catalog/components/SearchButton';
import { Columns } from '@/design-system/components/Columns';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { Seal } from '@/design-system/components/Seal';
import { useIsCompact } from '@/design-system/hooks/useIsCompact';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { useToday } from '@/platform/useToday';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { DailyCard } from './components/DailyCard';
import { MySurnameCard } from './components/MySurnameCard';
import { ProgressCard } from './components/ProgressCard';
import { RecentReads } from './components/RecentReads';
import { ResumeRows } from './components/ResumeRows';
import { ShortcutGrid } from './components/ShortcutGrid';
import { formatHomeDate } from './domain/formatHomeDate';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation('common');
  const { uiLanguage, mode, script } = useReadingPreferences();
  const { isLandscape } = useWindowLayout();
  const isCompact = useIsCompact();
  const today = useToday();
  const isEnglishOnly = uiLanguage === 'en' && mode === 'en';

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('appName')}
          subtitle={formatHomeDate(today, uiLanguage, isEnglishOnly ? 'english' : script)}
          leading={<Seal />}
          actions={<SearchButton />}
        />
      }
    >
      <ScrollContent isWide>
        <View className={clsx('gap-2', isLandscape && 'flex-row')}>
          <View className={clsx(isLandscape && 'flex-[3]')}>
            <DailyCard date={today} />
          </View>
          <View className={clsx('gap-2', isLandscape && 'flex-[2]')}>
            <Columns columnCount={isLandscape || isCompact ? 1 : 2}>
              <MySurnameCard />
              <ProgressCard today={today} />
            </Columns>
            <ResumeRows />
          </View>
        </View>
        <ShortcutGrid />
        <RecentReads />
      </ScrollContent>
    </Screen>
  );
}
