import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getSurname } from '@/catalog/surnames';
import { formatCollection, getTitle } from '@/catalog/surnameText';
import type { Surname } from '@/catalog/types';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import type { ScreenProps } from '@/routes/params';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { ActionBar } from './components/ActionBar';
import { EntryView } from './components/EntryView';
import { FavouriteButton } from './components/FavouriteButton';
import { TextOptionsButton } from './components/TextOptionsButton';
import { findNeighbours } from './domain/findNeighbours';
import { useReadAloud } from './hooks/useReadAloud';
import { useRecordRead } from './hooks/useRecordRead';

export function DetailScreen({ route, navigation }: ScreenProps<'Detail'>): ReactElement {
  const { i18n } = useTranslation();
  const preferences = useReadingPreferences();
  const { surnameId, dimension } = route.params;
  const surname = getSurname(surnameId);
  const readAloud = useReadAloud({ route, navigation });
  const neighbours = useMemo(
    () => findNeighbours(surname, dimension, preferences.script),
    [surname, dimension, preferences.script],
  );
  useRecordRead(surnameId, dimension);

  const showSurname = useCallback(
    ({ id }: Surname) => navigation.setParams({ surnameId: id }),
    [navigation],
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={getTitle(surname, preferences)}
          subtitle={formatCollection(i18n, surname)}
          actions={
            <>
              <TextOptionsButton />
              <FavouriteButton surnameId={surnameId} />
            </>
          }
        />
      }
      footer={<ActionBar surnameId={surnameId} readAloud={readAloud} />}
    >
      <EntryView
        key={surnameId}
        surname={surname}
        neighbours={neighbours}
        readAloud={readAloud}
        onShowSurname={showSurname}
      />
    </Screen>
  );
}
