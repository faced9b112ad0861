import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Icon } from '@/design-system/components/Icon';
import { Touchable } from '@/design-system/components/Touchable';
import { DATE_LOCALES } from '@/i18n/dateLocales';

import type { Note } from '../notes';
import { useReadingPreferences } from '../readingPreferences';

const PREVIEW_LINE_COUNT = 4;
const DATE_FORMAT = { year: 'numeric', month: 'short', day: 'numeric' } as const;

/** The first lines and the date of a note. A press opens the editor. */
export function NotePreview({ note }: { note: Note }): ReactElement {
  const { t } = useTranslation('notes');
  const { uiLanguage } = useReadingPreferences();
  const navigation = useNavigation();
  const { id, surnameId, body, editedAt } = note;
  return (
    <Touchable
      accessibilityHint={t('editNote')}
      onPress={() => navigation.navigate('NoteEditor', { surnameId, noteId: id })}
      className="grow justify-between gap-2 px-4 py-3"
    >
      <AppText face="system" numberOfLines={PREVIEW_LINE_COUNT}>
        {body.trim()}
      </AppText>
      <View className="flex-row items-center justify-between">
        <AppText variant="caption" color="foregroundSubtle">
          {new Date(editedAt).toLocaleDateString(DATE_LOCALES[uiLanguage], DATE_FORMAT)}
        </AppText>
        <Icon name="create-outline" size="small" color="foregroundSubtle" />
      </View>
    </Touchable>
  );
}
