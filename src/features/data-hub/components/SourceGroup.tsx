import { startTransition, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLocalizedText } from '@/catalog/localizedText';
import { SOURCES } from '@/catalog/sources';
import type { SourceLicence } from '@/catalog/vocabulary';
import { AppText } from '@/design-system/components/AppText';
import { Button } from '@/design-system/components/Button';
import { RowGroup } from '@/design-system/components/RowGroup';
import { getContentLanguage, useReadingPreferences } from '@/user-data/readingPreferences';

const COLLAPSED_SOURCE_COUNT = 5;

/** The works that have `licence`, most cited first. */
export function SourceGroup({ licence }: { licence: SourceLicence }): ReactElement | null {
  const { t } = useTranslation(['dataHub', 'vocabulary']);
  const { uiLanguage, script } = useReadingPreferences();
  const [isExpanded, setIsExpanded] = useState(false);
  const language = getContentLanguage(uiLanguage);
  const sources = Object.entries(SOURCES).filter(([, source]) => source.licence === licence);
  const visibleSources = isExpanded ? sources : sources.slice(0, COLLAPSED_SOURCE_COUNT);
  if (sources.length === 0) return null;

  return (
    <RowGroup
      title={t('credits.sources', { licence: t(`vocabulary:licence.${licence}`) })}
      footnote={licence === 'factsOnly' ? t('credits.factsOnlyFootnote') : undefined}
    >
      {visibleSources.map(([id, { title, credit }]) => (
        <View key={id} accessible className="px-4 py-2.5">
          <AppText face="serif">{getLocalizedText(title, language, script)}</AppText>
          <AppText variant="caption" color="foregroundSubtle">
            {getLocalizedText(credit, language, script)}
          </AppText>
        </View>
      ))}
      {visibleSources.length < sources.length && (
        <Button
          variant="text"
          label={t('credits.showAll', { count: sources.length })}
          onPress={() => startTransition(() => setIsExpanded(true))}
        />
      )}
    </RowGroup>
  );
}
