import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar } from '@/design-system/components/BottomBar';
import { QueryContent } from '@/design-system/components/QueryContent';
import { Screen } from '@/design-system/components/Screen';
import { ScrollContent } from '@/design-system/components/ScrollContent';

import { NextButton } from './NextButton';
import { PositionHeader } from './PositionHeader';
import { QuestionView } from './QuestionView';
import { RoundProgress } from './RoundProgress';
import type { QuizMode } from '../domain/buildQuestion';
import { useDistractorIndex } from '../hooks/useDistractorIndex';

export function QuizRound({ mode }: { mode: QuizMode }): ReactElement {
  const { t } = useTranslation('academy');
  const indexQuery = useDistractorIndex();

  if (!indexQuery.isSuccess) {
    return (
      <Screen header={<PositionHeader />}>
        <ScrollContent>
          <QueryContent query={indexQuery} errorTitle={t('round.unavailable')}>
            {() => null}
          </QueryContent>
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen
      header={<PositionHeader />}
      footer={
        <BottomBar className="px-4 py-3">
          <NextButton />
        </BottomBar>
      }
    >
      <RoundProgress />
      <QuestionView mode={mode} distractorIndex={indexQuery.data} />
    </Screen>
  );
}
