import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Surname } from '@/catalog/types';
import { Columns } from '@/design-system/components/Columns';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { useIsCompact } from '@/design-system/hooks/useIsCompact';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { SCREEN_PADDING } from '@/design-system/tokens/layout';
import { useServices } from '@/platform/ServicesContext';

import { AnswerOption } from './AnswerOption';
import { Explanation } from './Explanation';
import { QuestionPrompt } from './QuestionPrompt';
import { RoundFrame } from './RoundFrame';
import { buildQuestion, type QuizMode } from '../domain/buildQuestion';
import type { DistractorIndex } from '../domain/distractorIndex';
import { useFormatAnswer } from '../hooks/useFormatAnswer';
import { useQuestionText } from '../hooks/useQuestionText';
import type { RoundController } from '../hooks/useRound';

export interface QuizStepProps {
  mode: QuizMode;
  surname: Surname;
  distractorIndex: DistractorIndex;
  controller: RoundController;
}

export function QuizStep({
  mode,
  surname,
  distractorIndex,
  controller,
}: QuizStepProps): ReactElement {
  const { t } = useTranslation('academy');
  const { script } = useTheme();
  const { playHaptic } = useServices();
  const isCompact = useIsCompact();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const optionsOffsetRef = useRef(0);
  const [question] = useState(() =>
    buildQuestion(mode, surname, { distractorIndex, script, random: Math.random }),
  );
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { optionLabels, listRemarks } = useQuestionText(question, distractorIndex);
  const answerText = useFormatAnswer()(mode, surname);
  const hasWideLabels =
    (mode === 'origin' && isCompact) || (mode === 'pinyin' && surname.isCompound);

  function selectOption(index: number): void {
    const isCorrect = index === question.answerIndex;
    setSelectedIndex(index);
    controller.submitAnswer(isCorrect);
    playHaptic(isCorrect ? 'success' : 'error');
    AccessibilityInfo.announceForAccessibility(
      `${t(isCorrect ? 'option.correct' : 'option.incorrect')}. ${answerText}`,
    );
  }

  /** Reveals as much of the explanation as fits below the options. */
  function scrollToOptions(): void {
    const y = optionsOffsetRef.current - SCREEN_PADDING;
    if (selectedIndex !== null) scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return (
    <RoundFrame controller={controller}>
      <ScrollContent ref={scrollViewRef} onContentSizeChange={scrollToOptions}>
        <QuestionPrompt question={question} isAnswered={selectedIndex !== null} />
        <View
          role="radiogroup"
          aria-label={t('option.label')}
          onLayout={({ nativeEvent }) => {
            optionsOffsetRef.current = nativeEvent.layout.y;
          }}
        >
          <Columns columnCount={hasWideLabels ? 1 : 2}>
            {optionLabels.map((label, index) => (
              <AnswerOption
                key={label}
                mode={mode}
                label={label}
                isAnswered={selectedIndex !== null}
                isCorrect={index === question.answerIndex}
                isSelected={index === selectedIndex}
                onPress={() => selectOption(index)}
              />
            ))}
          </Columns>
        </View>
        {selectedIndex !== null && (
          <Explanation
            question={question}
            title={answerText}
            remarks={listRemarks(selectedIndex)}
          />
        )}
      </ScrollContent>
    </RoundFrame>
  );
}
