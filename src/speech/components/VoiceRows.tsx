import type { ReactElement } from 'react';

import { RowGroup } from '@/design-system/components/RowGroup';
import type { ContentLanguage } from '@/user-data/readingPreferences';

import { useVoices } from '../useVoices';
import { filterVoices } from '../voices';
import { MissingVoiceCallout } from './MissingVoiceCallout';
import { VoiceRow } from './VoiceRow';

export function VoiceRows({ languages }: { languages: readonly ContentLanguage[] }): ReactElement {
  const voices = useVoices();
  return (
    <>
      {voices && languages.some((language) => filterVoices(voices, language).length === 0) && (
        <MissingVoiceCallout />
      )}
      <RowGroup>
        {languages.map((language) => (
          <VoiceRow key={language} language={language} voices={voices} />
        ))}
      </RowGroup>
    </>
  );
}
