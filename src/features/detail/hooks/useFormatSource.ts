import { useTranslation } from 'react-i18next';

import { getLocalizedText } from '@/catalog/localizedText';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { createSourceText, getContentLanguage } from '../domain/paragraphs';

/** Returns a function that cites a source in the interface language. */
export function useFormatSource(): (sourceId: string) => string {
  const { i18n } = useTranslation();
  const { uiLanguage, script } = useReadingPreferences();
  return (sourceId) =>
    getLocalizedText(createSourceText(i18n, sourceId), getContentLanguage(uiLanguage), script);
}
