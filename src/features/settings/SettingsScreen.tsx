import { useScrollToTop } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useDeferredValue, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';

import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { useServices } from '@/platform/ServicesContext';

import { AppearanceSection } from './components/AppearanceSection';
import { DataSection } from './components/DataSection';
import { GuidesSection } from './components/GuidesSection';
import { MySurnameRow } from './components/MySurnameRow';
import { ReadingSection } from './components/ReadingSection';
import { ReminderSection } from './components/ReminderSection';
import { SupportSection } from './components/SupportSection';
import { TextSizeSection } from './components/TextSizeSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('common');
  const { version } = useServices().appInfo;
  const { isWide } = useWindowLayout();
  const columnClassName = clsx('gap-5', isWide && 'flex-1');
  // The first commit has only the sections that a phone shows without scrolling.
  const canRenderAll = useDeferredValue(true, false);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('tabs.Settings')}
          subtitle={`${t('appName')} ${version}`}
          leading={null}
        />
      }
    >
      <ScrollContent ref={scrollRef} isWide>
        <View className={clsx('gap-5', isWide && 'flex-row')}>
          <View className={columnClassName}>
            <MySurnameRow />
            <TextSizeSection />
            <ReadingSection />
            {canRenderAll && <ReminderSection />}
          </View>
          <View className={columnClassName}>
            {canRenderAll && (
              <>
                <AppearanceSection />
                <DataSection />
                <GuidesSection />
                <SupportSection />
              </>
            )}
          </View>
        </View>
      </ScrollContent>
    </Screen>
  );
}
