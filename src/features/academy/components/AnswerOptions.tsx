import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsCompact } from '@/design-system/hooks/useIsCompact';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';

import { AnswerOption } from './AnswerOption';
import type { Question } from '../domain/buildQuestion';
import type { DistractorIndex } from '../domain/distractorIndex';
import { useOptionTexts } from '../hooks/useOptionTexts';

interface AnswerOptionsProps {
  question: Question;
  distractorIndex: DistractorIndex;
  selectedIndex: number | undefined;
  onSelect: (index: number) => void;
}

export function AnswerOptions({
  question,
  distractorIndex,
  selectedIndex,
  onSelect,
}: AnswerOptionsProps): ReactElement {
  const { t } = useTranslation('academy');
  const { isTablet } = useWindowLayout();
  const isCompact = useIsCompact();
  const optionTexts = useOptionTexts(question, distractorIndex);
  const { mode, surname, answerIndex } = question;
  const hasWideLabels =
    (mode === 'origin' && isCompact) || (mode === 'pinyin' && surname.isCompound && !isTablet);
  const optionClassName = clsx(hasWideLabels ? 'w-full' : 'w-2/5', isTablet ? 'py-8' : 'py-3.5');

  return (
    <View role="radiogroup" aria-label={t('option.label')} className="flex-row flex-wrap gap-2">
      {optionTexts.map((text, index) => (
        <AnswerOption
          key={index}
          mode={mode}
          text={text}
          className={optionClassName}
          isAnswered={selectedIndex !== undefined}
          isCorrect={index === answerIndex}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
        />
      ))}
    </View>
  );
}
