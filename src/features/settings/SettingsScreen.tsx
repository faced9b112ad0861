import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { SplitContent } from '@/design-system/components/SplitContent';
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
      <SplitContent
        ref={scrollRef}
        primary={
          <>
            <MySurnameRow />
            <TextSizeSection />
            <ReadingSection />
            <ReminderSection />
          </>
        }
        secondary={
          <>
            <AppearanceSection />
            <DataSection />
            <GuidesSection />
            <SupportSection />
          </>
        }
      />
    </Screen>
  );
}
