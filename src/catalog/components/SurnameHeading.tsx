import type { ReactElement } from 'react';

import { AppText } from '@/design-system/components/AppText';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { getCharacters, getNameReading } from '../surnameText';
import type { Surname } from '../types';

/** The title beside a glyph: the reading, then the traditional form where it adds information. */
export function SurnameHeading({ surname }: { surname: Surname }): ReactElement {
  const preferences = useReadingPreferences();
  const showTraditional =
    preferences.script === 'simplified' &&
    (surname.hasHomograph || surname.traditional !== surname.hanzi);
  return (
    <AppText variant="heading">
      {getNameReading(surname, preferences) ?? getCharacters(surname, preferences.script)}
      {showTraditional && (
        <AppText variant="heading" face="serif" color="foregroundSubtle">
          {` ${surname.traditional}`}
        </AppText>
      )}
    </AppText>
  );
}
