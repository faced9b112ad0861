import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Era } from '@/catalog/vocabulary';
import { AppText } from '@/design-system/components/AppText';
import { CHINESE_LANGUAGES } from '@/i18n/languages';
import { getMessageLanguage, useReadingPreferences } from '@/user-data/readingPreferences';

import { formatEraYears } from '../domain/formatEraYears';

export function EraLabel({ era, isInline }: { era: Era; isInline: boolean }): ReactElement {
  const { t, i18n } = useTranslation('vocabulary');
  const { mode, script, primaryLanguage } = useReadingPreferences();
  const years = formatEraYears(i18n, era, getMessageLanguage(primaryLanguage, script));
  return (
    <View className={isInline ? 'flex-row flex-wrap items-baseline gap-x-2' : 'items-end pt-0.5'}>
      {mode !== 'en' && (
        <AppText variant="label" face="serifBold" color="gold">
          {t(`era.${era}`, { lng: CHINESE_LANGUAGES[script] })}
        </AppText>
      )}
      {mode !== 'zh' && (
        <AppText
          variant="caption"
          face={mode === 'en' ? 'sansBold' : 'sans'}
          color={mode === 'en' ? 'gold' : 'foregroundMuted'}
          className="text-right"
        >
          {t(`era.${era}`, { lng: 'en' })}
        </AppText>
      )}
      {years !== null && (
        <AppText variant="caption" color="foregroundSubtle" className="text-right">
          {years}
        </AppText>
      )}
    </View>
  );
}
