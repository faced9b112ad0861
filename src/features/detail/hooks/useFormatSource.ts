import { useTranslation } from 'react-i18next';

import { getLocalizedText } from '@/catalog/localizedText';
import { getSource } from '@/catalog/sources';
import { useReadingPreferences } from '@/user-data/readingPreferences';

/** Returns a function that cites a source in the interface language. */
export function useFormatSource(): (sourceId: string) => string {
  const { t } = useTranslation('detail');
  const { uiLanguage, script } = useReadingPreferences();
  const language = uiLanguage === 'en' ? 'en' : 'zh';
  return (sourceId) => {
    const { title, credit } = getSource(sourceId);
    return t('sourceCitation', {
      title: getLocalizedText(title, language, script),
      credit: getLocalizedText(credit, language, script),
    });
  };
}
