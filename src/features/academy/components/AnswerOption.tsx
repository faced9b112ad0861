import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, type AppTextProps } from '@/design-system/components/AppText';
import { Icon } from '@/design-system/components/Icon';
import { Touchable } from '@/design-system/components/Touchable';

import type { QuizMode } from '../domain/buildQuestion';

const TEXT_PROPS: Record<QuizMode, AppTextProps> = {
  recognition: { variant: 'characterLarge' },
  chain: { variant: 'characterLarge' },
  pinyin: { variant: 'title', face: 'sans' },
  origin: { variant: 'body' },
};

const OUTCOME_STYLES = {
  correct: {
    className: 'border-positive bg-positiveSoft',
    color: 'positive',
    icon: 'checkmark-circle',
  },
  incorrect: {
    className: 'border-negative bg-negativeSoft',
    color: 'negative',
    icon: 'close-circle',
  },
} as const;

interface AnswerOptionProps {
  mode: QuizMode;
  label: string;
  isAnswered: boolean;
  isCorrect: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function AnswerOption({
  mode,
  label,
  isAnswered,
  isCorrect,
  isSelected,
  onPress,
}: AnswerOptionProps): ReactElement {
  const { t } = useTranslation('academy');
  const outcome = isCorrect ? 'correct' : 'incorrect';
  const outcomeStyle = isSelected || (isAnswered && isCorrect) ? OUTCOME_STYLES[outcome] : null;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={outcomeStyle ? `${label}, ${t(`option.${outcome}`)}` : label}
      // `disabled` would dim the option, which must stay legible after the answer.
      aria-disabled={isAnswered}
      onPress={isAnswered ? undefined : onPress}
      className={clsx(
        'grow flex-row items-center justify-center gap-2 rounded-md border px-3 py-3.5',
        outcomeStyle?.className ?? 'border-outlineStrong bg-card',
      )}
    >
      {outcomeStyle && <Icon name={outcomeStyle.icon} color={outcomeStyle.color} />}
      <AppText {...TEXT_PROPS[mode]} color={outcomeStyle?.color} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
