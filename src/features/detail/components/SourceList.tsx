import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SurnameDetail } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import type { UiLanguage } from '@/i18n/languages';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { Caption } from './Caption';
import { MessageView } from './MessageView';
import { formatSource } from '../domain/paragraphs';
import { listMissingSections } from '../domain/sections';

export function SourceList({ detail }: { detail: SurnameDetail }): ReactElement {
  const { t, i18n } = useTranslation(['detail', 'common']);
  const { uiLanguage } = useReadingPreferences();
  const missingSections = listMissingSections(detail);

  function formatMissingSections(lng: UiLanguage): string {
    const names = missingSections.map((name) => t(`missingTopic.${name}`, { lng }));
    const lastPair = names.slice(-2).join(t('lastTopicSeparator', { lng }));
    const topics = [...names.slice(0, -2), lastPair].join(t('common:listSeparator', { lng }));
    return t('nothingRecorded', { lng, topics });
  }

  function listCitations(lng: UiLanguage): string[] {
    return detail.sources.map((sourceId) => formatSource(i18n, sourceId, lng));
  }

  return (
    <>
      <MessageView formatMessage={(lng) => listCitations(lng).join('\n')} className="gap-1.5">
        {listCitations(uiLanguage).map((citation) => (
          <AppText key={citation} variant="caption" color="foregroundMuted">
            {citation}
          </AppText>
        ))}
      </MessageView>
      {missingSections.length > 0 && <Caption formatMessage={formatMissingSections} />}
      <Caption formatMessage={(lng) => t('sourcesNote', { lng })} />
    </>
  );
}
