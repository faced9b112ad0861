import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { BottomBar } from '@/design-system/components/BottomBar';
import { IconButton } from '@/design-system/components/IconButton';
import { PlaybackErrorNotice } from '@/speech/components/PlaybackErrorNotice';
import { RateButton } from '@/speech/components/RateButton';
import { TransportControls } from '@/speech/components/TransportControls';
import { VoiceSheet } from '@/speech/components/VoiceSheet';
import { usePlayback, useSpeechEngine } from '@/speech/SpeechContext';
import { CLASSIC_LINE_COUNT } from '@/user-data/settings';

import type { ReciteController } from '../createReciteController';
import { PlaybackOptions } from './PlaybackOptions';
import { Scrubber } from './Scrubber';

export function PlaybackBar({ controller }: { controller: ReciteController }): ReactElement {
  const { t } = useTranslation('recite');
  const { ownerId } = controller;
  const { pausePlayback } = useSpeechEngine();
  const { lineNumber, isLineLooping, isMuted } = useStore(controller.store);
  const isPlaying = usePlayback((state) => state.isPlaying && state.item?.ownerId === ownerId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);

  return (
    <BottomBar>
      <PlaybackErrorNotice ownerId={ownerId} onShowVoices={openSheet} />
      <Scrubber controller={controller} />
      <View className="flex-row items-center justify-between px-2 pb-3 pt-1">
        {/* The two sides have equal width where it fits, which centres the play button. */}
        <View className="w-[88px] shrink items-start pl-2">
          <RateButton onPress={openSheet} />
        </View>
        <TransportControls
          unit="line"
          size="large"
          index={lineNumber - 1}
          count={CLASSIC_LINE_COUNT}
          isPlaying={isPlaying}
          onPlay={controller.startPlayback}
          onPause={pausePlayback}
          onSeek={(index) => controller.seekToLine(index + 1)}
        />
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
