import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from './AppText';

const FONT_SIZE_RATIO = 0.7;

interface CharacterCellProps extends Pick<AppTextProps, 'color' | 'face' | 'style'> {
  character: string;
  size: number;
}

/** One character centred in a square of `size`, independent of the text scale. */
export function CharacterCell({
  character,
  size,
  face = 'serif',
  color,
  style,
}: CharacterCellProps): ReactElement {
  return (
    <AppText
      face={face}
      color={color}
      style={[
        { width: size, fontSize: size * FONT_SIZE_RATIO, lineHeight: size, textAlign: 'center' },
        style,
      ]}
    >
      {character}
    </AppText>
  );
}
