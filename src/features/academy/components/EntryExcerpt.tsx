import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalizedText } from '@/catalog/localizedText';
import { useDetail } from '@/catalog/queries';
import { AppText, type AppTextProps } from '@/design-system/components/AppText';
import { useReadingPreferences } from '@/user-data/readingPreferences';

interface EntryExcerptProps extends Pick<AppTextProps, 'variant'> {
  surnameId: number;
  section: 'trivia' | 'origins';
}

/** One paragraph of an entry. If the read fails, the adjacent `DetailLink` repeats it. */
export function EntryExcerpt({
  surnameId,
  section,
  ...textProps
}: EntryExcerptProps): ReactElement {
  const { t } = useTranslation(['academy', 'common']);
  const { primaryLanguage, script } = useReadingPreferences();
  const { data: detail, isPending } = useDetail(surnameId);
  const paragraph = section === 'origins' ? detail?.origins[0] : detail?.trivia;
  const statusText = isPending ? t('common:loading') : t('excerptUnavailable');

  return (
    <AppText variant="label" color="foregroundMuted" {...textProps}>
      {paragraph ? getLocalizedText(paragraph, primaryLanguage, script) : statusText}
    </AppText>
  );
}
