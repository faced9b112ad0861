import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/design-system/components/Button';
import { DeferredMount } from '@/design-system/components/DeferredMount';
import { Screen } from '@/design-system/components/Screen';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';

import { ResultList } from './ResultList';
import { RoundHeader } from './RoundHeader';
import { ScoreCard } from './ScoreCard';
import { SplitView } from './SplitView';
import { listMistakes } from '../domain/round';
import type { RoundController } from '../hooks/useRoundController';

/** Has no footer, so that a double tap on the last question's footer cannot dismiss the result. */
export function RoundResult({ controller }: { controller: RoundController }): ReactElement {
  const { t } = useTranslation('academy');
  const { isLandscape } = useWindowLayout();
  const { round, retryMistakes, startNewRound } = controller;
  const mistakes = listMistakes(round);
  const correctSurnames = round.surnames.filter((surname) => !mistakes.includes(surname));
  const hasMistakes = mistakes.length > 0;
  const retryKey = round.mode === 'flashcard' ? 'result.repeatCards' : 'result.retryMistakes';

  const summary = (
    <>
      <ScoreCard round={round} />
      <View className="flex-row flex-wrap gap-2">
        {hasMistakes && (
          <Button
            label={t(retryKey, { count: mistakes.length })}
            onPress={retryMistakes}
            className="grow"
          />
        )}
        <Button
          variant={hasMistakes ? 'secondary' : 'primary'}
          label={t('result.newRound')}
          onPress={startNewRound}
          className="grow"
        />
      </View>
    </>
  );

  return (
    <Screen header={<RoundHeader mode={round.mode} subtitle={t('result.title')} />}>
      <ScrollContent isWide={isLandscape}>
        <SplitView leading={summary}>
          <DeferredMount>
            <ResultList title={t('result.mistakes')} mode={round.mode} surnames={mistakes} />
            <ResultList
              title={t('result.correctAnswers')}
              mode={round.mode}
              surnames={correctSurnames}
            />
          </DeferredMount>
        </SplitView>
      </ScrollContent>
    </Screen>
  );
}
