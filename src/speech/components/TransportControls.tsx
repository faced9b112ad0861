import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/design-system/components/Icon';
import { IconButton } from '@/design-system/components/IconButton';
import { Touchable } from '@/design-system/components/Touchable';

import type { PlaybackItem } from '../playbackTypes';

interface TransportControlsProps {
  unit: PlaybackItem['position']['kind'];
  size: 'medium' | 'large';
  index: number;
  count: number;
  isPlaying: boolean;
  onPlay: () => void;
  onPause: () => void;
  onSeek: (index: number) => void;
}

/** The Previous, Play or Pause, and Next buttons, for a row that the parent lays out. */
export function TransportControls({
  unit,
  size,
  index,
  count,
  isPlaying,
  onPlay,
  onPause,
  onSeek,
}: TransportControlsProps): ReactElement {
  const { t } = useTranslation('speech');
  return (
    <>
      <IconButton
        icon="play-skip-back"
        variant="plain"
        label={t(`previous.${unit}`)}
        disabled={index === 0}
        onPress={() => onSeek(index - 1)}
      />
      <Touchable
        aria-label={t(isPlaying ? 'pause' : 'play')}
        onPress={isPlaying ? onPause : onPlay}
        className={clsx(
          'items-center justify-center rounded-full bg-accent',
          size === 'large' && 'h-14 w-14',
          !isPlaying && 'pl-0.5',
        )}
      >
        <Icon name={isPlaying ? 'pause' : 'play'} size={size} color="card" />
      </Touchable>
      <IconButton
        icon="play-skip-forward"
        variant="plain"
        label={t(`next.${unit}`)}
        disabled={index === count - 1}
        onPress={() => onSeek(index + 1)}
      />
    </>
  );
}
