import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/design-system/components/AppText';
import { Slider } from '@/design-system/components/Slider';
import { usePlayback } from '@/speech/SpeechContext';
import { CLASSIC_LINE_COUNT } from '@/user-data/settings';

import type { ReciteController } from '../createReciteController';
import { LINE_NUMBER_RANGE } from '../domain/sequence';

/** The position slider, with the current line and the loop status under it. */
export function Scrubber({ controller }: { controller: ReciteController }): ReactElement {
  const { t } = useTranslation('recite');
  const { lineNumber, iteration, range, isLineLooping, isMuted } = useStore(controller.store);
  // The repeat pause is the only step that follows a line.
  const isUserTurn = usePlayback(
    ({ item, isPlaying, stepIndex }) =>
      isPlaying && item?.ownerId === controller.ownerId && stepIndex > 0,
  );
  const [previewLineNumber, setPreviewLineNumber] = useState<number | null>(null);

  function seekToLine(targetLineNumber: number): void {
    setPreviewLineNumber(null);
    controller.seekToLine(targetLineNumber);
  }

  function formatLoopStatus(): string {
    if (isLineLooping) return t('status.lineLoop');
    if (!range) return String(CLASSIC_LINE_COUNT);
    return t(range.repeatCount === Infinity ? 'status.endlessRange' : 'status.range', {
      ...range,
      iteration,
    });
  }

  return (
    <View className="px-5">
      <Slider
        label={t('position')}
        valueText={t('line', { lineNumber })}
        value={lineNumber}
        onChange={seekToLine}
        onPreview={setPreviewLineNumber}
        {...LINE_NUMBER_RANGE}
      />
      <View className="pointer-events-none -mt-1.5 flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="barCaption" color="foregroundSubtle">
          {t('line', { lineNumber: previewLineNumber ?? lineNumber })}
          {(isUserTurn || isMuted) && ' · '}
          {isUserTurn && (
            <AppText variant="barCaption" face="sansBold" color="accent">
              {t('status.yourTurn')}
            </AppText>
          )}
          {isMuted && !isUserTurn && t('status.muted')}
        </AppText>
        <AppText variant="barCaption" color="foregroundSubtle">
          {formatLoopStatus()}
        </AppText>
      </View>
    </View>
  );
}
