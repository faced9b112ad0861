import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { CARD_SIZES, type CardRatio } from '../../domain/cardFormats';

const PIXELS_PER_MEGAPIXEL = 1_000_000;
const TEXTURES = {
  paperFibre: { countPerMegapixel: 400, maxSize: 7, opacity: 0.3 },
  stoneGrain: { countPerMegapixel: 900, maxSize: 6, opacity: 0.2 },
  erosion: { countPerMegapixel: 800, maxSize: 6, opacity: 0.6 },
  goldLeaf: { countPerMegapixel: 220, maxSize: 8, opacity: 0.3 },
  cloth: { countPerMegapixel: 700, maxSize: 6, opacity: 0.5 },
};

interface SpecklesProps {
  ratio: CardRatio;
  texture: keyof typeof TEXTURES;
  color: string;
}

/** Maps `seed` to a pseudo-random number in [0, 1), so the preview and the export match. */
function hashToFraction(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

/** Irregular flecks over the whole card. */
export function Speckles({ ratio, texture, color }: SpecklesProps): ReactElement {
  const { countPerMegapixel, maxSize, opacity } = TEXTURES[texture];
  const { width, height } = CARD_SIZES[ratio];
  const speckleCount = Math.round((countPerMegapixel * width * height) / PIXELS_PER_MEGAPIXEL);
  const paths = Array.from({ length: speckleCount }, (_, index) => {
    const [x, y, ...offsets] = [width, height, maxSize, maxSize, maxSize, maxSize].map(
      (range, axisIndex) =>
        Math.ceil(range * hashToFraction((axisIndex + 1) * speckleCount + index)),
    );
    return `M${x} ${y}l${offsets.map((offset) => 2 * offset - maxSize - 1).join(' ')}z`;
  });
  return <Path d={paths.join('')} fill={color} fillOpacity={opacity} />;
}
