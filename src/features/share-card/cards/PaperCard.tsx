import type { ReactElement } from 'react';

import { FRAMED_LAYOUTS, type CardProps } from './cardLayout';
import { PALETTES } from './palettes';
import { Artwork } from './parts/Artwork';
import { BrushCharacter } from './parts/BrushCharacter';
import { Caption } from './parts/Caption';
import { GuideGrid } from './parts/GuideGrid';
import { SealStamp } from './parts/SealStamp';
import { Speckles } from './parts/Speckles';
import { CARD_SIZES } from '../domain/cardFormats';
import { layOutSurname, scaleSquare } from '../domain/geometry';

const SEAL_MARGIN = 96;

/** Ink on a practice grid, with the surname's origin. */
export function PaperCard({ content, ratio, captionProps }: CardProps): ReactElement {
  const palette = PALETTES.paper;
  const { figure, caption, hasTrivia } = FRAMED_LAYOUTS[ratio];
  const { width, height } = CARD_SIZES[ratio];
  const cells = layOutSurname(scaleSquare(figure, 0.94), content.glyphs.length, 'row');
  return (
    <>
      <Artwork ratio={ratio}>
        <Speckles ratio={ratio} texture="paperFibre" color={palette.fibre} />
        <GuideGrid cells={cells} color={palette.vermilion} fill={palette.cell} />
        {content.glyphs.map((glyph, index) => (
          <BrushCharacter
            key={index}
            glyph={glyph}
            square={scaleSquare(cells[index]!, 0.86)}
            color={palette.title}
          />
        ))}
        <SealStamp
          centerX={width - SEAL_MARGIN}
          centerY={height - SEAL_MARGIN}
          color={palette.vermilion}
          textColor={palette.cell}
        />
      </Artwork>
      <Caption
        {...captionProps}
        bounds={caption}
        facts={content.origin}
        notes={hasTrivia ? content.trivia : []}
      />
    </>
  );
}
