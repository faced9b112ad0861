import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReadingSample } from '@/catalog/components/ReadingSample';
import { useReadingModeControl } from '@/catalog/useReadingModeControl';
import { AppText } from '@/design-system/components/AppText';
import { CenteredHeading } from '@/design-system/components/CenteredHeading';
import { ChipGroup } from '@/design-system/components/ChipGroup';
import { OptionList } from '@/design-system/components/OptionList';
import { Overline } from '@/design-system/components/Overline';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { SCRIPTS, type Script } from '@/i18n/languages';
import { useSettingControl } from '@/user-data/hooks';
import { useReadingPreferences } from '@/user-data/readingPreferences';

const SCRIPT_EXAMPLES: Record<Script, string> = { simplified: '陈', traditional: '陳' };

export function ReadingModePage(): ReactElement {
  const { t } = useTranslation(['onboarding', 'catalog']);
  const { uiLanguage } = useReadingPreferences();
  const { isTablet } = useWindowLayout();
  const readingModeControl = useReadingModeControl();
  const scriptControl = useSettingControl('englishScript');

  return (
    <ScrollContent>
      <View className={clsx('gap-5', isTablet && 'grow justify-center')}>
        <CenteredHeading title={t('readingTitle')} message={t('readingMessage')} />
        <OptionList {...readingModeControl} />
        <View className="min-h-36 justify-center rounded-md border border-goldOutline bg-goldSoft p-4">
          <ReadingSample />
        </View>
        {uiLanguage === 'en' && (
          <View className="gap-1">
            <Overline title={t('catalog:script.label')} />
            <ChipGroup
              label={t('catalog:script.label')}
              options={SCRIPTS.map((value) => ({
                value,
                label: `${t(`catalog:script.${value}`)} ${SCRIPT_EXAMPLES[value]}`,
              }))}
              {...scriptControl}
            />
            <AppText variant="caption" color="foregroundSubtle" className="px-1">
              {t('scriptHint')}
            </AppText>
          </View>
        )}
      </View>
    </ScrollContent>
  );
}
