import { useDeferredValue, useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ScrollContent } from '@/design-system/components/ScrollContent';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { useServices } from '@/platform/ServicesContext';

import { AnswerOptions } from './AnswerOptions';
import { Explanation } from './Explanation';
import { QuestionPrompt } from './QuestionPrompt';
import { SplitView } from './SplitView';
import { buildQuestion, type QuizMode } from '../domain/buildQuestion';
import type { DistractorIndex } from '../domain/distractorIndex';
import { useRound } from '../hooks/RoundContext';

interface QuestionViewProps {
  mode: QuizMode;
  distractorIndex: DistractorIndex;
}

/** Builds the questions of the round on mount, and displays the current one. */
export function QuestionView({ mode, distractorIndex }: QuestionViewProps): ReactElement {
  const { round, submitAnswer } = useRound();
  const { surnames, eligibleSurnames, questionIndex } = round;
  const { script } = useTheme();
  const { playHaptic } = useServices();
  const { isLandscape } = useWindowLayout();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const optionsOffsetRef = useRef(0);
  const [questions] = useState(() => {
    const context = { distractorIndex, eligibleSurnames, script, random: Math.random };
    return surnames.map((surname) => buildQuestion(mode, surname, context));
  });
  const [selectedIndexes, setSelectedIndexes] = useState<readonly number[]>([]);
  const question = questions[questionIndex]!;
  const selectedIndex = selectedIndexes[questionIndex];
  const explainedIndex = useDeferredValue(selectedIndexes)[questionIndex];

  function selectOption(index: number): void {
    const isCorrect = index === question.answerIndex;
    setSelectedIndexes([...selectedIndexes, index]);
    submitAnswer(isCorrect);
    playHaptic(isCorrect ? 'success' : 'error');
  }

  /** Reveals a new question's prompt, or as much of the explanation as fits below the options. */
  function adjustScrollOffset(): void {
    scrollViewRef.current?.scrollTo(
      explainedIndex === undefined
        ? { y: 0, animated: false }
        : { y: optionsOffsetRef.current, animated: !isMotionReduced },
    );
  }

  return (
    <ScrollContent
      ref={scrollViewRef}
      isWide={isLandscape}
      onContentSizeChange={adjustScrollOffset}
    >
      <SplitView
        leading={<QuestionPrompt question={question} isAnswered={selectedIndex !== undefined} />}
        onContentLayout={({ nativeEvent }) => {
          optionsOffsetRef.current = nativeEvent.layout.y;
        }}
      >
        <AnswerOptions
          question={question}
          distractorIndex={distractorIndex}
          selectedIndex={selectedIndex}
          onSelect={selectOption}
        />
        {explainedIndex !== undefined && (
          <Explanation
            question={question}
            distractorIndex={distractorIndex}
            selectedIndex={explainedIndex}
          />
        )}
      </SplitView>
    </ScrollContent>
  );
}
