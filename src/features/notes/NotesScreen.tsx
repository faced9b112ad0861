import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/design-system/components/Button';
import { DeferredMount } from '@/design-system/components/DeferredMount';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { StateMessage } from '@/design-system/components/StateMessage';
import { VirtualList } from '@/design-system/components/VirtualList';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import type { ScreenProps } from '@/routes/params';
import { useUserData } from '@/user-data/hooks';
import { sortNotes } from '@/user-data/notes';

import { NoteListItem } from './components/NoteListItem';

export function NotesScreen({ navigation }: ScreenProps<'Notes'>): ReactElement {
  const { t } = useTranslation(['notes', 'favourites', 'home']);
  const { isWide } = useWindowLayout();
  const notesById = useUserData((data) => data.notes);
  const notes = sortNotes(notesById.values());
  const columnCount = isWide ? 2 : 1;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('home:notes')}
          subtitle={t('home:noteCount', { count: notes.length })}
        />
      }
    >
      {notes.length > 0 ? (
        <DeferredMount>
          <VirtualList
            key={columnCount}
            isWide
            data={notes}
            numColumns={columnCount}
            keyExtractor={({ id }) => id}
            renderItem={({ item: note }) => (
              <View className={clsx('grow pb-3', isWide && 'px-1.5')}>
                <NoteListItem note={note} />
              </View>
            )}
          />
        </DeferredMount>
      ) : (
        <ScrollContent>
          <StateMessage character="札" title={t('emptyTitle')} message={t('emptyMessage')}>
            <Button
              label={t('favourites:browse')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Browse' })}
            />
          </StateMessage>
        </ScrollContent>
      )}
    </Screen>
  );
}
