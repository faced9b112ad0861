import type { ReactElement } from 'react';

import type { CardLayout, CardProps } from './cardLayout';
import { PALETTES } from './palettes';
import { Artwork } from './parts/Artwork';
import { BrushCharacter } from './parts/BrushCharacter';
import { Caption } from './parts/Caption';
import type { CardRatio } from '../domain/cardFormats';
import { createBounds, createSquare, type Square } from '../domain/geometry';

const LAYOUTS: Record<CardRatio, CardLayout & { compoundFigures: Square[] }> = {
  '1:1': {
    figure: createSquare(780, 360, 770),
    compoundFigures: [createSquare(300, 290, 570), createSquare(850, 410, 570)],
    caption: createBounds(80, 680, 920, 350),
  },
  '4:5': {
    figure: createSquare(700, 470, 980),
    compoundFigures: [createSquare(290, 330, 590), createSquare(850, 630, 590)],
    caption: createBounds(80, 930, 920, 360),
  },
  '9:16': {
    figure: createSquare(620, 700, 1200),
    compoundFigures: [createSquare(380, 390, 710), createSquare(790, 1070, 710)],
    caption: createBounds(80, 1400, 920, 380),
  },
  '16:9': {
    figure: createSquare(1470, 540, 1160),
    compoundFigures: [createSquare(930, 340, 700), createSquare(1630, 680, 700)],
    caption: createBounds(100, 640, 800, 370),
  },
};

/** An oversized character that bleeds off the edge, with the surname's population rank. */
export function PosterCard({ content, ratio, captionProps }: CardProps): ReactElement {
  const palette = PALETTES.poster;
  const { figure, compoundFigures, caption } = LAYOUTS[ratio];
  const squares = content.glyphs.length === 1 ? [figure] : compoundFigures;
  return (
    <>
      <Artwork ratio={ratio}>
        {content.glyphs.map((glyph, index) => (
          <BrushCharacter
            key={index}
            glyph={glyph}
            square={squares[index]!}
            color={palette.vermilion}
          />
        ))}
      </Artwork>
      <Caption
        {...captionProps}
        bounds={caption}
        maxTitleSize={168}
        facts={content.populationRank ?? content.origin}
        textAlign="left"
      />
    </>
  );
}
