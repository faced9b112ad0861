import type { ReactElement, ReactNode } from 'react';
import { Svg } from 'react-native-svg';

import { CARD_SIZES, type CardRatio } from '../../domain/cardFormats';

interface ArtworkProps {
  ratio: CardRatio;
  children: ReactNode;
}

/** The vector layer of a card, whose user units are pixels of the exported image. */
export function Artwork({ ratio, children }: ArtworkProps): ReactElement {
  const { width, height } = CARD_SIZES[ratio];
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="none">
      {children}
    </Svg>
  );
}
