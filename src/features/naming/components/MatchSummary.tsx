import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/design-system/components/AppText';
import { Button } from '@/design-system/components/Button';
import { Callout } from '@/design-system/components/Callout';
import { Overline } from '@/design-system/components/Overline';
import { StateMessage } from '@/design-system/components/StateMessage';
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
  const resetButton = <Button variant="secondary" label={t('resetOptions')} onPress={onReset} />;

  if (matchCount === 0) {
    return (
      <StateMessage title={t('noResults')} message={t('fewResults.message')}>
        {resetButton}
      </StateMessage>
    );
  }
  if (matchCount < PAGE_SIZE) {
    return (
      <Callout title={t('fewResults.title', { count: matchCount })}>
        <AppText variant="label">{t('fewResults.message')}</AppText>
        {resetButton}
      </Callout>
    );
  }
  return (
    <Overline
      title={t('nameCount', { count: matchCount })}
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
