import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, type AppTextProps } from '@/design-system/components/AppText';
import { Icon } from '@/design-system/components/Icon';
import { Touchable } from '@/design-system/components/Touchable';

import type { QuizMode } from '../domain/buildQuestion';
import type { OptionText } from '../hooks/useOptionTexts';

const TEXT_PROPS: Record<QuizMode, AppTextProps> = {
  recognition: { variant: 'characterLarge' },
  chain: { variant: 'character' },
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
  text: OptionText;
  className: string;
  isAnswered: boolean;
  isCorrect: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function AnswerOption({
  mode,
  text: { label, reading, accessibilityLabel },
  className,
  isAnswered,
  isCorrect,
  isSelected,
  onPress,
}: AnswerOptionProps): ReactElement {
  const { t } = useTranslation('academy');
  const name = accessibilityLabel ?? label;
  const outcome = isCorrect ? 'correct' : 'incorrect';
  const outcomeStyle = isSelected || (isAnswered && isCorrect) ? OUTCOME_STYLES[outcome] : null;
  const outcomeText = outcomeStyle && t(`option.${outcome}`);
  const labelText = (
    <AppText {...TEXT_PROPS[mode]} color={outcomeStyle?.color} className="shrink text-center">
      {label}
    </AppText>
  );

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={outcomeStyle ? `${name}, ${outcomeText}` : name}
      // `disabled` would dim the option, which must stay legible after the answer.
      aria-disabled={isAnswered}
      onPress={isAnswered ? undefined : onPress}
      className={clsx(
        'grow flex-row items-center justify-center gap-1.5 rounded-md border px-2',
        className,
        outcomeStyle?.className ?? 'border-outlineStrong bg-card',
      )}
    >
      {outcomeStyle && <Icon name={outcomeStyle.icon} color={outcomeStyle.color} />}
      {reading === undefined ? (
        labelText
      ) : (
        <View className="-my-1.5 items-center">
          <AppText variant="barCaption" color={outcomeStyle?.color ?? 'foregroundMuted'}>
            {reading}
          </AppText>
          {labelText}
        </View>
      )}
    </Touchable>
  );
}
