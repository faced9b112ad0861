import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Surname } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { useSetting } from '@/user-data/hooks';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { CharacterPrompt } from './CharacterPrompt';
import { EntryExcerpt } from './EntryExcerpt';
import { usePromptSize } from '../hooks/usePromptSize';

const GRID_SCALE = 0.8;

/** The reading is the subject of study, so the `showPinyin` setting does not apply. */
export function FlashcardBack({ surname }: { surname: Surname }): ReactElement {
  const { showGlosses } = useReadingPreferences();
  const phoneticSystem = useSetting('phoneticSystem');
  const promptSize = usePromptSize();
  return (
    <View className="w-full grow items-center justify-center gap-4">
      <CharacterPrompt surname={surname} size={promptSize * GRID_SCALE} />
      <View className="gap-1">
        <AppText variant="display" className="text-center">
          {surname[phoneticSystem]}
        </AppText>
        {showGlosses && surname.englishMeaning !== null && (
          <AppText color="foregroundMuted" className="text-center">
            {surname.englishMeaning}
          </AppText>
        )}
      </View>
      <View className="w-full max-w-md items-center border-t border-outline pt-4">
        <EntryExcerpt surnameId={surname.id} section="trivia" variant="readingSecondary" />
      </View>
    </View>
  );
}
