import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/design-system/components/RowGroup';
import { SwitchRow } from '@/design-system/components/SwitchRow';
import { PlaybackErrorNotice } from '@/speech/components/PlaybackErrorNotice';
import { VoiceSheet } from '@/speech/components/VoiceSheet';
import { useSettingControl } from '@/user-data/hooks';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { Player } from './Player';

/** The player, its error notice and its options. It is empty until playback starts or fails. */
export const ReadAloudPanel = memo(function ReadAloudPanel({
  ownerId,
}: {
  ownerId: string;
}): ReactElement {
  const { t } = useTranslation('detail');
  const { mode } = useReadingPreferences();
  const continuousPlayControl = useSettingControl('continuousPlay');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);

  return (
    <>
      <PlaybackErrorNotice ownerId={ownerId} onShowVoices={openSheet} />
      <Player ownerId={ownerId} onShowOptions={openSheet} />
      <VoiceSheet
        // English text quotes Chinese characters, so it also uses the Mandarin voice.
        languages={mode === 'zh' ? ['zh'] : ['zh', 'en']}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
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
    </>
  );
});
