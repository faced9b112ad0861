import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { CitedLine, type CitedLineProps } from './CitedLine';
import { formatAttribution } from '../domain/nameText';

/** The Chinese line appears in each reading mode, because it shows where the characters occur. */
export function CitationQuote({
  name,
  citation,
}: Pick<CitedLineProps, 'name' | 'citation'>): ReactElement {
  const { i18n } = useTranslation();
  const preferences = useReadingPreferences();
  return (
    <View className="gap-1 rounded-sm bg-goldSoft px-3.5 py-3">
      <CitedLine name={name} citation={citation} />
      {preferences.mode !== 'zh' && (
        <AppText variant="label" face="serif" color="foregroundMuted" accessibilityLanguage="en">
          {citation.line.en}
        </AppText>
      )}
      <AppText variant="caption" color="gold">
        {formatAttribution(i18n, citation, preferences)}
      </AppText>
    </View>
  );
}
