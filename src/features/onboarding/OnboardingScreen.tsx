import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomBar } from '@/design-system/components/BottomBar';
import { Button } from '@/design-system/components/Button';
import { IconButton } from '@/design-system/components/IconButton';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { Seal } from '@/design-system/components/Seal';
import { useAnnouncement } from '@/design-system/hooks/useAnnouncement';
import { useHardwareBack } from '@/design-system/hooks/useHardwareBack';
import type { ScreenProps } from '@/routes/params';
import { useSetSetting } from '@/user-data/hooks';

import { LanguagePage } from './components/LanguagePage';
import { ReadingModePage } from './components/ReadingModePage';
import { SurnamePage } from './components/SurnamePage';

const PAGES = ['language', 'readingMode', 'surname'] as const;

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const setSetting = useSetSetting();
  const [pageIndex, setPageIndex] = useState(0);
  const page = PAGES[pageIndex];
  const stepText = t('step', { number: pageIndex + 1, count: PAGES.length });

  function showPreviousPage(): void {
    setPageIndex(pageIndex - 1);
  }

  function completeOnboarding(): void {
    setSetting('hasCompletedOnboarding', true);
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  useHardwareBack(useIsFocused() && pageIndex > 0, showPreviousPage);
  useAnnouncement(stepText);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('common:appName')}
          subtitle={stepText}
          leading={<Seal />}
          actions={
            page !== 'surname' && (
              <Button variant="text" label={t('common:skip')} onPress={completeOnboarding} />
            )
          }
        />
      }
      footer={
        <BottomBar className="flex-row items-center gap-3 px-4 py-3">
          {pageIndex > 0 && (
            <IconButton icon="chevron-back" label={t('common:back')} onPress={showPreviousPage} />
          )}
          <View aria-hidden className="grow flex-row gap-1.5">
            {PAGES.map((name) => (
              <View
                key={name}
                className={clsx(
                  'h-2 rounded-full',
                  name === page ? 'w-6 bg-accent' : 'w-2 bg-outlineStrong',
                )}
              />
            ))}
          </View>
          {page === 'surname' ? (
            <Button
              variant="secondary"
              label={t('later')}
              onPress={completeOnboarding}
              className="shrink"
            />
          ) : (
            <Button
              label={t('common:next')}
              onPress={() => setPageIndex(pageIndex + 1)}
              className="w-40"
            />
          )}
        </BottomBar>
      }
    >
      {page === 'language' && <LanguagePage />}
      {page === 'readingMode' && <ReadingModePage />}
      {page === 'surname' && <SurnamePage onComplete={completeOnboarding} />}
    </Screen>
  );
}
