import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/design-system/components/RowGroup';
import { SwitchRow } from '@/design-system/components/SwitchRow';
import { useSheetSelection } from '@/design-system/hooks/useSheetSelection';
import { PlaybackErrorNotice } from '@/speech/components/PlaybackErrorNotice';
import { VoiceSheet } from '@/speech/components/VoiceSheet';
import { usePlayback } from '@/speech/SpeechContext';
import { useSettingControl } from '@/user-data/hooks';
import { useReadingPreferences, type ContentLanguage } from '@/user-data/readingPreferences';

import { Player } from './Player';
import { getSpokenPosition } from '../domain/playbackItems';

/** The player, its error notice and its options. It is empty until playback starts or fails. */
export function ReadAloudPanel({ ownerId }: { ownerId: string }): ReactElement {
  const { t } = useTranslation('detail');
  const { mode } = useReadingPreferences();
  const position = usePlayback((state) => getSpokenPosition(state, ownerId));
  const continuousPlayControl = useSettingControl('continuousPlay');
  const {
    selection: languages,
    isOpen,
    openSheet,
    closeSheet,
  } = useSheetSelection<ContentLanguage[]>();
  // English text quotes Chinese characters, so it also uses the Mandarin voice.
  const showOptions = (): void => openSheet(mode === 'zh' ? ['zh'] : ['zh', 'en']);

  return (
    <>
      <PlaybackErrorNotice ownerId={ownerId} onShowVoices={showOptions} />
      {position && <Player position={position} onShowOptions={showOptions} />}
      {languages && (
        <VoiceSheet languages={languages} isOpen={isOpen} onClose={closeSheet}>
          <RowGroup>
            <SwitchRow
              icon="play-forward-outline"
              tint="teal"
              label={t('player.continuous')}
              description={t('player.continuousHint')}
              {...continuousPlayControl}
            />
          </RowGroup>
        </VoiceSheet>
      )}
    </>
  );
}
