import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/design-system/components/AppText';
import { BottomBar } from '@/design-system/components/BottomBar';
import { CharacterCounter } from '@/design-system/components/CharacterCounter';
import { FieldError } from '@/design-system/components/FieldError';
import { useUserDataStore } from '@/user-data/hooks';
import { countCharacters, MAX_NOTE_LENGTH } from '@/user-data/records';

export function EditorStatusBar({ text }: { text: string }): ReactElement {
  const { t } = useTranslation(['notes', 'common']);
  // The keyboard covers the toast that reports a write error.
  const hasWriteError = useStore(useUserDataStore(), (state) => state.hasWriteError);
  const characterCount = countCharacters(text);
  return (
    <BottomBar className="gap-1.5 px-4 py-2.5">
      {characterCount > MAX_NOTE_LENGTH && (
        <FieldError message={t('overLimit', { max: MAX_NOTE_LENGTH })} />
      )}
      <View className="flex-row items-end gap-3">
        <View className="flex-1">
          {hasWriteError ? (
            <FieldError message={t('common:storage.writeFailed')} />
          ) : (
            <AppText variant="barCaption" color="foregroundSubtle">
              {t('autosaveHint')}
            </AppText>
          )}
        </View>
        <CharacterCounter count={characterCount} max={MAX_NOTE_LENGTH} />
      </View>
    </BottomBar>
  );
}
