import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';

import { ChainPrompt } from './ChainPrompt';
import { CharacterPrompt } from './CharacterPrompt';
import { ReadingPrompt } from './ReadingPrompt';
import type { Question } from '../domain/buildQuestion';
import { usePromptSize } from '../hooks/usePromptSize';

interface QuestionPromptProps {
  question: Question;
  isAnswered: boolean;
}

export function QuestionPrompt({
  question: { mode, surname },
  isAnswered,
}: QuestionPromptProps): ReactElement {
  const { t } = useTranslation('academy');
  const size = usePromptSize();
  return (
    <View className="gap-4">
      <AppText role="heading" variant="barTitle" face="serif" className="text-center">
        {t(`prompt.${mode}`)}
      </AppText>
      {mode === 'recognition' && <ReadingPrompt surname={surname} height={size} />}
      {mode === 'pinyin' && <CharacterPrompt surname={surname} size={size} />}
      {mode === 'chain' && <ChainPrompt surname={surname} isAnswered={isAnswered} />}
      {mode === 'origin' && <CharacterPrompt surname={surname} size={size} showReading />}
    </View>
  );
}
