import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { RateButton } from '@/speech/components/RateButton';
import { TransportControls } from '@/speech/components/TransportControls';
import type { ParagraphPosition } from '@/speech/playbackTypes';
import { usePlayback, useSpeechEngine } from '@/speech/SpeechContext';

interface PlayerProps {
  position: ParagraphPosition;
  onShowOptions: () => void;
}

export function Player({ position, onShowOptions }: PlayerProps): ReactElement {
  const { t } = useTranslation('detail');
  const { resumePlayback, pausePlayback, seekToItem } = useSpeechEngine();
  const sectionTitle = usePlayback((state) => state.item?.metadata.subtitle);
  const isPlaying = usePlayback((state) => state.isPlaying);
  const { index, count, createItemAt } = position;

  return (
    <View className="flex-row items-center border-b border-outline py-2 pl-4 pr-1">
      <View className="flex-1 pr-1">
        <AppText variant="barCaption" face="sansBold" numberOfLines={1}>
          {sectionTitle}
        </AppText>
        <AppText variant="barCaption" color="foregroundSubtle" numberOfLines={1}>
          {t('player.position', { number: index + 1, total: count })}
        </AppText>
      </View>
      <RateButton onPress={onShowOptions} />
      <TransportControls
        unit="paragraph"
        size="medium"
        index={index}
        count={count}
        isPlaying={isPlaying}
        onPlay={resumePlayback}
        onPause={pausePlayback}
        onSeek={(targetIndex) => seekToItem(createItemAt(targetIndex))}
      />
    </View>
  );
}
