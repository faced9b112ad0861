import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import type { CardProps } from './cardLayout';
import { PALETTES } from './palettes';
import { Artwork } from './parts/Artwork';
import { BrushCharacter } from './parts/BrushCharacter';
import { Caption } from './parts/Caption';
import { GuideGrid } from './parts/GuideGrid';
import type { CardRatio } from '../domain/cardFormats';
import { layOutCopybook } from '../domain/copybook';
import { createBounds, scaleSquare, type Bounds } from '../domain/geometry';

const LAYOUTS: Record<CardRatio, { grid: Bounds; caption: Bounds }> = {
  '1:1': { grid: createBounds(90, 86, 900, 680), caption: createBounds(90, 790, 900, 250) },
  '4:5': { grid: createBounds(90, 100, 900, 900), caption: createBounds(90, 1035, 900, 260) },
  '9:16': { grid: createBounds(90, 200, 900, 1260), caption: createBounds(90, 1490, 900, 280) },
  '16:9': { grid: createBounds(100, 100, 1140, 880), caption: createBounds(1290, 340, 570, 400) },
};

/** A copybook page that adds one stroke in each cell. */
export function CopybookCard({ content, ratio, captionProps }: CardProps): ReactElement {
  const palette = PALETTES.copybook;
  const { grid, caption } = LAYOUTS[ratio];
  const cells = layOutCopybook(content.glyphs, grid);
  return (
    <>
      <Artwork ratio={ratio}>
        <GuideGrid cells={cells.map(({ square }) => square)} color={palette.grid} />
        {cells.map(({ kind, glyph, square }, index) => {
          const glyphSquare = scaleSquare(square, 0.84);
          return (
            <G key={index}>
              <BrushCharacter
                glyph={glyph}
                square={glyphSquare}
                color={kind === 'tracing' ? palette.tracing : palette.title}
              />
              {kind === 'step' && (
                <BrushCharacter
                  glyph={{ ...glyph, strokes: glyph.strokes.slice(-1) }}
                  square={glyphSquare}
                  color={palette.vermilion}
                />
              )}
            </G>
          );
        })}
      </Artwork>
      <Caption {...captionProps} bounds={caption} maxTitleSize={84} facts={content.strokeCount} />
    </>
  );
}
