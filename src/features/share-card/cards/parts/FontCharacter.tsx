import type { ReactElement } from 'react';
import { Text as SvgText } from 'react-native-svg';

import { splitFontRuns } from '@/design-system/theme/fontRuns';
import { getFontFamily } from '@/design-system/theme/fontSubsets';
import { useTheme } from '@/design-system/theme/ThemeContext';

import type { Square } from '../../domain/geometry';

const FONT_SIZE_RATIO = 0.78;
/** The distance from the centre of a Noto CJK character down to its baseline, in ems. */
const BASELINE_OFFSET = 0.38;

interface FontCharacterProps {
  character: string;
  square: Square;
  color: string;
  face?: 'serif' | 'serifBold';
}

export function FontCharacter({
  character,
  square,
  color,
  face = 'serifBold',
}: FontCharacterProps): ReactElement {
  const { subset } = splitFontRuns(character, useTheme().script)[0]!;
  const fontSize = square.size * FONT_SIZE_RATIO;
  return (
    <SvgText
      x={square.centerX}
      y={square.centerY + fontSize * BASELINE_OFFSET}
      fontFamily={getFontFamily(face, subset)}
      fontSize={fontSize}
      textAnchor="middle"
      fill={color}
    >
      {character}
    </SvgText>
  );
}
