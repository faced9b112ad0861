import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CLASSIC_LINES } from '@/catalog/classicLines';
import { SurnameGrid } from '@/catalog/components/SurnameGrid';
import { getSurname } from '@/catalog/surnames';
import { CenteredHeading } from '@/design-system/components/CenteredHeading';
import { OptionList } from '@/design-system/components/OptionList';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { READING_COLUMN_WIDTH } from '@/design-system/tokens/layout';
import { LANGUAGE_NAMES, UI_LANGUAGES } from '@/i18n/languages';
import { useSetSetting } from '@/user-data/hooks';
import { useReadingPreferences } from '@/user-data/readingPreferences';

const CELL_WIDTH_RATIO = 0.18;
const CELL_GAP = 8;
const MAX_LINE_COUNT = 4;
/** The approximate height of everything but the lines of the illustration, at a text scale of 1. */
const RESERVED_HEIGHT = 500;

export function LanguagePage(): ReactElement {
  const { t } = useTranslation('onboarding');
  const { uiLanguage } = useReadingPreferences();
  const setSetting = useSetSetting();
  const { width, height } = useWindowLayout();
  const { top, bottom } = useSafeAreaInsets();
  const cellSize = Math.min(width, READING_COLUMN_WIDTH) * CELL_WIDTH_RATIO;
  const availableHeight =
    height - top - bottom - RESERVED_HEIGHT * Math.max(1, useTheme().textScale);
  const fittingLineCount = Math.floor(availableHeight / (cellSize + CELL_GAP));
  const lineCount = Math.min(Math.max(fittingLineCount, 1), MAX_LINE_COUNT);

  return (
    <ScrollContent>
      <View
        aria-hidden
        className="grow items-center justify-center gap-2 rounded-lg bg-feature py-6"
      >
        {CLASSIC_LINES.slice(0, lineCount).map(({ lineNumber, surnameIds }) => (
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
