import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { BottomBar } from '@/design-system/components/BottomBar';
import { IconButton } from '@/design-system/components/IconButton';
import { PlaybackErrorNotice } from '@/speech/components/PlaybackErrorNotice';
import { RateButton } from '@/speech/components/RateButton';
import { VoiceSheet } from '@/speech/components/VoiceSheet';

import type { ReciteController } from '../createReciteController';
import { LineTransport } from './LineTransport';
import { PlaybackOptions } from './PlaybackOptions';
import { Scrubber } from './Scrubber';

export function PlaybackBar({ controller }: { controller: ReciteController }): ReactElement {
  const { t } = useTranslation('recite');
  const isLineLooping = useStore(controller.store, (state) => state.isLineLooping);
  const isMuted = useStore(controller.store, (state) => state.isMuted);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);

  return (
    <BottomBar>
      <PlaybackErrorNotice ownerId={controller.ownerId} onShowVoices={openSheet} />
      <Scrubber controller={controller} />
      <View className="flex-row items-center justify-between px-2 pb-3 pt-1">
        {/* The two sides have equal width where it fits, which centres the play button. */}
        <View className="w-[88px] shrink items-start pl-2">
          <RateButton onPress={openSheet} />
        </View>
        <View className="max-w-60 grow flex-row items-center justify-evenly">
          <LineTransport controller={controller} />
        </View>
        <View className="flex-row">
          <IconButton
            role="checkbox"
            aria-checked={isLineLooping}
            icon="repeat"
            variant="plain"
            color={isLineLooping ? 'accent' : 'foregroundMuted'}
            label={t('loopLine')}
            onPress={controller.toggleLineLoop}
            className={isLineLooping ? 'bg-accentSoft' : 'bg-card'}
          />
          <IconButton
            icon={isMuted ? 'volume-mute-outline' : 'person-circle-outline'}
            variant="plain"
            color="foregroundMuted"
            label={t('voice')}
            onPress={openSheet}
          />
        </View>
      </View>
      <VoiceSheet languages={['zh']} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <PlaybackOptions controller={controller} />
      </VoiceSheet>
    </BottomBar>
  );
}
