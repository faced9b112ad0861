import { useScrollToTop } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';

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
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  const summaryCards = [
    <MySurnameCard key="surname" />,
    <ProgressCard key="progress" today={today} />,
  ];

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
      <ScrollContent ref={scrollViewRef} isWide>
        <View className={clsx('gap-2', isLandscape && 'flex-row')}>
          <View className={clsx(isLandscape && 'flex-[3]')}>
            <DailyCard date={today} />
          </View>
          <View className={clsx('gap-2', isLandscape && 'flex-[2]')}>
            {isLandscape || isCompact ? (
              summaryCards
            ) : (
              <Columns columnCount={2}>{summaryCards}</Columns>
            )}
            <ResumeRows />
          </View>
        </View>
        <ShortcutGrid />
        <RecentReads />
      </ScrollContent>
    </Screen>
  );
}
