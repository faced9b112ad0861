import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CLASSIC_LINES } from '@/catalog/classicLines';
import { SurnameGrid } from '@/catalog/components/SurnameGrid';
import { getSurname } from '@/catalog/surnames';
import { CenteredHeading } from '@/design-system/components/CenteredHeading';
import { OptionList } from '@/design-system/components/OptionList';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { READING_COLUMN_WIDTH } from '@/design-system/tokens/layout';
import { LANGUAGE_NAMES, UI_LANGUAGES } from '@/i18n/languages';
import { useSetSetting } from '@/user-data/hooks';
import { useReadingPreferences } from '@/user-data/readingPreferences';

const ILLUSTRATION_LINE_COUNT = 2;
const CELL_WIDTH_RATIO = 0.18;

export function LanguagePage(): ReactElement {
  const { t } = useTranslation('onboarding');
  const { uiLanguage } = useReadingPreferences();
  const setSetting = useSetSetting();
  const cellSize = Math.min(useWindowLayout().width, READING_COLUMN_WIDTH) * CELL_WIDTH_RATIO;

  return (
    <ScrollContent>
      <View aria-hidden className="items-center gap-2 rounded-lg bg-feature py-6">
        {CLASSIC_LINES.slice(0, ILLUSTRATION_LINE_COUNT).map(({ lineNumber, surnameIds }) => (
          <View key={lineNumber} className="flex-row gap-2">
            {surnameIds.map((id) => (
              <SurnameGrid key={id} surname={getSurname(id)} size={cellSize} variant="feature" />
            ))}
          </View>
        ))}
      </View>
      <CenteredHeading title={t('welcomeTitle')} message={t('welcomeMessage')} />
      <OptionList
        label={t('language')}
        options={UI_LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={uiLanguage}
        onChange={(language) => setSetting('uiLanguage', language)}
      />
    </ScrollContent>
  );
}
