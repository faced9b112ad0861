import type { ReactElement } from 'react';

import { FRAMED_LAYOUTS, type CardProps } from './cardLayout';
import { PALETTES } from './palettes';
import { Artwork } from './parts/Artwork';
import { BrushSurname } from './parts/BrushSurname';
import { Caption } from './parts/Caption';
import { DoubleBorder } from './parts/DoubleBorder';
import { Plate } from './parts/Plate';
import { CARD_SIZES } from '../domain/cardFormats';
import { insetBounds, scaleSquare } from '../domain/geometry';

/** A blue-and-white plate, with the surname's regional spellings. */
export function PorcelainCard({ content, ratio, captionProps }: CardProps): ReactElement {
  const palette = PALETTES.porcelain;
  const { figure, caption, hasTrivia } = FRAMED_LAYOUTS[ratio];
  return (
    <>
      <Artwork ratio={ratio}>
        <DoubleBorder bounds={insetBounds(CARD_SIZES[ratio], 40)} color={palette.title} />
        <Plate area={scaleSquare(figure, 1.06)} />
        <BrushSurname
          glyphs={content.glyphs}
          area={scaleSquare(figure, 0.56)}
          color={palette.title}
        />
      </Artwork>
      <Caption
        {...captionProps}
        bounds={caption}
        facts={content.spellings ?? content.origin}
        notes={hasTrivia ? content.trivia : []}
      />
    </>
  );
}
