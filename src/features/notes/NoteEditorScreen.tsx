import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { getSurname } from '@/catalog/surnames';
import { getTitle } from '@/catalog/surnameText';
import { IconButton } from '@/design-system/components/IconButton';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { useTextInputProps } from '@/design-system/hooks/useTextInputProps';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import type { ScreenProps } from '@/routes/params';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { EditorStatusBar } from './components/EditorStatusBar';
import { useNoteEditor } from './hooks/useNoteEditor';

export function NoteEditorScreen({ route, navigation }: ScreenProps<'NoteEditor'>): ReactElement {
  const { t } = useTranslation(['notes', 'common']);
  const preferences = useReadingPreferences();
  const { isWide } = useWindowLayout();
  const themedProps = useTextInputProps();
  const { text, isNewNote, changeText, deleteNote } = useNoteEditor(route.params);

  function deleteAndClose(): void {
    deleteNote();
    navigation.goBack();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('note')}
          subtitle={getTitle(getSurname(route.params.surnameId), preferences)}
          actions={
            <>
              <IconButton
                icon="trash-outline"
                label={t('deleteNote')}
                disabled={isNewNote && text === ''}
                onPress={deleteAndClose}
              />
              <IconButton
                icon="checkmark"
                color="accent"
                label={t('common:done')}
                onPress={() => navigation.goBack()}
              />
            </>
          }
        />
      }
      footer={<EditorStatusBar text={text} />}
    >
      {/* maxLength would count uncommitted pinyin and truncate pasted text. */}
      <TextInput
        multiline
        autoFocus={isNewNote}
        aria-label={t('myNote', { count: 1 })}
        placeholder={t('placeholder')}
        value={text}
        onChangeText={changeText}
        textAlignVertical="top"
        className={clsx(
          'w-full max-w-reading flex-1 self-center',
          isWide ? 'my-4 rounded-md border border-outline bg-card p-6' : 'p-4',
        )}
        {...themedProps}
      />
    </Screen>
  );
}
