import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { getSurname } from '@/catalog/surnames';
import { formatCollection, getSurnameLabel, getTitle } from '@/catalog/surnameText';
import type { Surname } from '@/catalog/types';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import type { ScreenProps } from '@/routes/params';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { ActionBar } from './components/ActionBar';
import { EntryView } from './components/EntryView';
import { FavouriteButton } from './components/FavouriteButton';
import { TextOptionsButton } from './components/TextOptionsButton';
import { useReadAloud } from './hooks/useReadAloud';

export function DetailScreen({ route, navigation }: ScreenProps<'Detail'>): ReactElement {
  const { i18n } = useTranslation();
  const preferences = useReadingPreferences();
  const { surnameId, dimension } = route.params;
  const surname = getSurname(surnameId);
  const readAloud = useReadAloud({ route, navigation });

  function showSurname(nextSurname: Surname): void {
    navigation.setParams({ surnameId: nextSurname.id });
    AccessibilityInfo.announceForAccessibility(getSurnameLabel(nextSurname, preferences.script));
  }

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
        dimension={dimension}
        readAloud={readAloud}
        onShowSurname={showSurname}
      />
    </Screen>
  );
}
