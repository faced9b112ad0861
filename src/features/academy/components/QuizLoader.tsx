import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/design-system/components/QueryContent';
import { Screen } from '@/design-system/components/Screen';
import { ScrollContent } from '@/design-system/components/ScrollContent';

import { QuizStep, type QuizStepProps } from './QuizStep';
import { RoundHeader } from './RoundHeader';
import { useDistractorIndex } from '../hooks/useDistractorIndex';

/** Renders a question once the distractor index has loaded, and its loading or error state before. */
export function QuizLoader(stepProps: Omit<QuizStepProps, 'distractorIndex'>): ReactElement {
  const { t } = useTranslation('academy');
  const indexQuery = useDistractorIndex();

  if (indexQuery.isSuccess) return <QuizStep {...stepProps} distractorIndex={indexQuery.data} />;
  return (
    <Screen header={<RoundHeader mode={stepProps.mode} />}>
      <ScrollContent>
        <QueryContent query={indexQuery} errorTitle={t('round.unavailable')}>
          {() => null}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
