import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { getSurnameLabel, getTitle } from '@/catalog/surnameText';
import type { Surname } from '@/catalog/types';
import { Chip } from '@/design-system/components/Chip';
import { useOpenDetail } from '@/routes/useOpenDetail';
import { useReadingPreferences } from '@/user-data/readingPreferences';

/** One row that scrolls edge to edge, so that many compounds do not hide the other candidates. */
export function SurnameChips({ surnames }: { surnames: readonly Surname[] }): ReactElement {
  const preferences = useReadingPreferences();
  const openDetail = useOpenDetail();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4 pb-1.5"
    >
      {surnames.map((surname) => (
        <Chip
          key={surname.id}
          label={getTitle(surname, preferences)}
          aria-label={getSurnameLabel(surname, preferences.script)}
          face="serif"
          onPress={() => openDetail(surname)}
        />
      ))}
    </ScrollView>
  );
}
