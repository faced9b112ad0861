import { clsx } from 'clsx';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import type { LocalizedText } from '@/catalog/types';
import { usePlayback } from '@/speech/SpeechContext';
import type { ContentLanguage } from '@/user-data/readingPreferences';

import { getSpokenPosition } from '../domain/playbackItems';
import { useParagraphContext } from '../ParagraphContext';

const SHAPE_CLASS_NAMES = {
  paragraph: '-inset-x-2 -inset-y-0.5 rounded-sm bg-accentSoft',
  chip: '-inset-x-0.5 inset-y-0.5 rounded-full bg-accent',
};

export interface SpokenHighlightProps {
  text: LocalizedText;
  /** Omitted where one view represents the paragraph in both languages. */
  language?: ContentLanguage;
  shape?: keyof typeof SHAPE_CLASS_NAMES;
}

/** Tints its parent while `text` is being read, and scrolls it into view. Render it as the first child. */
export function SpokenHighlight({
  text,
  language,
  shape = 'paragraph',
}: SpokenHighlightProps): ReactElement | null {
  const { ownerId, scrollIntoView } = useParagraphContext();
  const viewRef = useRef<View>(null);
  const isSpoken = usePlayback(
    (state) =>
      getSpokenPosition(state, ownerId)?.key === text.hans &&
      (language === undefined || language === state.item?.language),
  );

  if (!isSpoken) return null;
  return (
    <View
      ref={viewRef}
      testID="spoken-highlight"
      onLayout={() => viewRef.current && scrollIntoView?.(viewRef.current)}
      className={clsx('pointer-events-none absolute', SHAPE_CLASS_NAMES[shape])}
    />
  );
}
