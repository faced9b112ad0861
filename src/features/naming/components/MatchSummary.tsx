import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/design-system/components/AppText';
import { Button } from '@/design-system/components/Button';
import { Callout } from '@/design-system/components/Callout';
import { Overline } from '@/design-system/components/Overline';
import { StateMessage } from '@/design-system/components/StateMessage';
import { useAnnouncement } from '@/design-system/hooks/useAnnouncement';
import { useIsCompact } from '@/design-system/hooks/useIsCompact';

import { PAGE_SIZE } from '../domain/selectCandidates';

interface MatchSummaryProps {
  matchCount: number;
  onReset: () => void;
}

/** The number of matching names, with an explanation when they do not fill a page. */
export function MatchSummary({ matchCount, onReset }: MatchSummaryProps): ReactElement {
  const { t } = useTranslation('naming');
  const isCompact = useIsCompact();
  const countText = t('nameCount', { count: matchCount });
  useAnnouncement(matchCount === 0 ? t('noResults') : countText);

  if (matchCount === 0) {
    return (
      <StateMessage character="名" title={t('noResults')} message={t('fewResults.message')}>
        <Button label={t('resetOptions')} onPress={onReset} />
      </StateMessage>
    );
  }
  if (matchCount < PAGE_SIZE) {
    return (
      <Callout title={t('fewResults.title', { count: matchCount })}>
        <AppText variant="label">{t('fewResults.message')}</AppText>
        <Button
          variant="text"
          label={t('resetOptions')}
          onPress={onReset}
          className="-m-2 self-start"
        />
      </Callout>
    );
  }
  return (
    <Overline
      title={countText}
      trailing={
        !isCompact && (
          <AppText variant="caption" color="foregroundSubtle">
            {t('sortOrder')}
          </AppText>
        )
      }
    />
  );
}
