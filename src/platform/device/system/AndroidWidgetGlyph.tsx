// The widget library calls this component outside React, where compiled hooks throw.
'use no memo';

import type { ReactElement } from 'react';
import { SvgWidget } from 'react-native-android-widget';

import { AndroidWidgetText } from './AndroidWidgetText';

const FONT_SIZE_RATIO = 0.68;

interface AndroidWidgetGlyphProps {
  characters: string;
  svg: string | null;
  color: string;
  maxWidth: number;
  maxHeight: number;
}

/** The brush-style characters, or the font's glyphs when there is no stroke data. */
export function AndroidWidgetGlyph({
  characters,
  svg,
  color,
  maxWidth,
  maxHeight,
}: AndroidWidgetGlyphProps): ReactElement {
  const cellSize = Math.floor(Math.min(maxHeight, maxWidth / characters.length));
  if (svg === null) {
    return (
      <AndroidWidgetText text={characters} fontSize={cellSize * FONT_SIZE_RATIO} color={color} />
    );
  }
  return <SvgWidget svg={svg} style={{ width: cellSize * characters.length, height: cellSize }} />;
}
