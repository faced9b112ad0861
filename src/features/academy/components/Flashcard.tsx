import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getUniqueName } from '@/catalog/surnameText';
import type { Surname } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { DeferredMount } from '@/design-system/components/DeferredMount';
import { Icon } from '@/design-system/components/Icon';
import { Tag } from '@/design-system/components/Tag';
import { useAnnouncement } from '@/design-system/hooks/useAnnouncement';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { useUserData } from '@/user-data/hooks';
import { getProgress } from '@/user-data/progress';

import { CharacterPrompt } from './CharacterPrompt';
import { FlashcardBack } from './FlashcardBack';
import { FlashcardFace } from './FlashcardFace';
import { useFormatAnswer } from '../hooks/useFormatAnswer';
import { usePromptSize } from '../hooks/usePromptSize';

const GRID_SCALE = 1.2;
const STATE_COLORS = { new: 'foregroundMuted', known: 'positive', mastered: 'gold' } as const;

interface FlashcardProps {
  surname: Surname;
  isFlipped: boolean;
  onFlip: () => void;
}

export function Flashcard({ surname, isFlipped, onFlip }: FlashcardProps): ReactElement {
  const { t } = useTranslation('academy');
  const { script } = useTheme();
  const promptSize = usePromptSize();
  const state = useUserData((data) => getProgress(data.progress, surname.id).state);
  const formatAnswer = useFormatAnswer();
  useAnnouncement(isFlipped ? formatAnswer('flashcard', surname) : null);

  const stateTag = (
    <View>
      <Tag label={t(`state.${state}`)} color={STATE_COLORS[state]} />
    </View>
  );

  return (
    // On iOS a flattened parent lets the rotating faces intersect the screen's background.
    <View collapsable={false} className="grow">
      <FlashcardFace
        side="front"
        isVisible={!isFlipped}
        label={`${getUniqueName(surname, script)}, ${t('flashcard.flip')}`}
        onPress={onFlip}
      >
        {stateTag}
        <View className="grow justify-center">
          <CharacterPrompt surname={surname} size={promptSize * GRID_SCALE} />
        </View>
        <View className="flex-row items-center gap-2">
          <Icon name="sync-outline" size="small" color="foregroundSubtle" />
          <AppText variant="label" color="foregroundSubtle" className="shrink">
            {t('flashcard.flip')}
          </AppText>
        </View>
      </FlashcardFace>
      <FlashcardFace side="back" isVisible={isFlipped} onPress={onFlip}>
        {stateTag}
        <DeferredMount>
          <FlashcardBack surname={surname} />
        </DeferredMount>
      </FlashcardFace>
    </View>
  );
}
