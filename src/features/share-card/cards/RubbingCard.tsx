import type { ReactElement } from 'react';

import { FRAMED_LAYOUTS, type CardProps } from './cardLayout';
import { PALETTES } from './palettes';
import { Artwork } from './parts/Artwork';
import { BrushSurname } from './parts/BrushSurname';
import { Caption } from './parts/Caption';
import { MeanderBorder } from './parts/MeanderBorder';
import { SealStamp } from './parts/SealStamp';
import { Speckles } from './parts/Speckles';
import { VerticalText } from './parts/VerticalText';
import { CARD_SIZES } from '../domain/cardFormats';
import { createBounds, getSquareBounds, insetBounds, scaleSquare } from '../domain/geometry';

/** The width of the columns beside the surname, which hold the inscription and the seal. */
const COLUMN_WIDTH = 72;

/** An ink rubbing of a stele, with the surname's origin as its vertical inscription. */
export function RubbingCard({ content, ratio, captionProps }: CardProps): ReactElement {
  const palette = PALETTES.rubbing;
  const { figure, caption, hasTrivia } = FRAMED_LAYOUTS[ratio];
  const surnameArea = scaleSquare(figure, 0.86);
  const { x, y, width, height } = getSquareBounds(surnameArea);
  const inscription = content.origin.find(({ language }) => language === 'zh');
  return (
    <>
      <Artwork ratio={ratio}>
        <Speckles ratio={ratio} texture="stoneGrain" color={palette.title} />
        <MeanderBorder bounds={insetBounds(CARD_SIZES[ratio], 36)} color={palette.border} />
        <BrushSurname
          glyphs={content.glyphs}
          area={surnameArea}
          color={palette.title}
          direction="column"
        />
        <Speckles ratio={ratio} texture="erosion" color={palette.background} />
        {inscription && (
          <VerticalText
            text={inscription.text}
            bounds={createBounds(
              x + width,
              y,
              COLUMN_WIDTH,
              inscription.text.length * COLUMN_WIDTH,
            )}
            color={palette.text}
          />
        )}
        <SealStamp
          centerX={x - COLUMN_WIDTH / 2}
          centerY={y + height - COLUMN_WIDTH}
          color={palette.vermilion}
          textColor={palette.title}
        />
      </Artwork>
      <Caption
        {...captionProps}
        bounds={caption}
        maxTitleSize={88}
        facts={content.origin.filter((line) => line !== inscription)}
        notes={hasTrivia ? content.trivia : []}
      />
    </>
  );
}
