import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { CardLayout, CardProps } from './cardLayout';
import { PALETTES } from './palettes';
import { Artwork } from './parts/Artwork';
import { BrushSurname } from './parts/BrushSurname';
import { Caption } from './parts/Caption';
import { Mountains } from './parts/Mountains';
import { CARD_SIZES, type CardRatio } from '../domain/cardFormats';
import { createBounds, createSquare, type Square } from '../domain/geometry';

/** Three birds, relative to the centre of the sun. */
const BIRDS_PATH =
  'M-70 118q16 -10 28 6q10 -18 28 -14M6 152q12 -8 21 4q8 -13 21 -10M-34 186q9 -6 16 3q6 -10 16 -8';

const LAYOUTS: Record<CardRatio, CardLayout & { sun: Square; peakHeight: number }> = {
  '1:1': {
    figure: createSquare(420, 290, 460),
    sun: createSquare(870, 180, 130),
    peakHeight: 280,
    caption: createBounds(90, 800, 900, 240),
  },
  '4:5': {
    figure: createSquare(440, 370, 540),
    sun: createSquare(880, 210, 144),
    peakHeight: 420,
    caption: createBounds(90, 1055, 900, 250),
  },
  '9:16': {
    figure: createSquare(470, 570, 640),
    sun: createSquare(880, 250, 160),
    peakHeight: 580,
    caption: createBounds(90, 1490, 900, 320),
  },
  '16:9': {
    figure: createSquare(440, 290, 480),
    sun: createSquare(1540, 180, 160),
    peakHeight: 310,
    caption: createBounds(260, 800, 1400, 240),
  },
};

/** Mountains in mist, with the surname's home commandery. */
export function LandscapeCard({ content, ratio, captionProps }: CardProps): ReactElement {
  const palette = PALETTES.landscape;
  const { figure, sun, peakHeight, caption } = LAYOUTS[ratio];
  return (
    <>
      <Artwork ratio={ratio}>
        <G transform={`translate(${sun.centerX} ${sun.centerY})`}>
          <Circle r={sun.size / 2} fill={palette.sun} />
          <Path
            d={BIRDS_PATH}
            fill="none"
            stroke={palette.ink}
            strokeWidth={3}
            strokeLinecap="round"
          />
        </G>
        <Mountains
          horizonY={caption.y}
          bottomY={CARD_SIZES[ratio].height}
          peakHeight={peakHeight}
        />
        <BrushSurname glyphs={content.glyphs} area={figure} color={palette.ink} />
      </Artwork>
      <Caption
        {...captionProps}
        bounds={caption}
        maxTitleSize={72}
        facts={content.commandery ?? content.origin}
      />
    </>
  );
}
