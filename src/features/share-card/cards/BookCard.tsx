import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import type { CardLayout, CardProps } from './cardLayout';
import { PALETTES } from './palettes';
import { Artwork } from './parts/Artwork';
import { BookSpine } from './parts/BookSpine';
import { BrushSurname } from './parts/BrushSurname';
import { Caption } from './parts/Caption';
import { DoubleBorder } from './parts/DoubleBorder';
import { Speckles } from './parts/Speckles';
import { VerticalText } from './parts/VerticalText';
import type { CardRatio } from '../domain/cardFormats';
import { createBounds, createSquare, insetBounds, type Bounds } from '../domain/geometry';

const LAYOUTS: Record<CardRatio, CardLayout & { titleSlip: Bounds }> = {
  '1:1': {
    titleSlip: createBounds(90, 80, 220, 650),
    figure: createSquare(635, 420, 520),
    caption: createBounds(90, 770, 810, 250),
  },
  '4:5': {
    titleSlip: createBounds(90, 90, 250, 820),
    figure: createSquare(648, 640, 540),
    caption: createBounds(90, 1010, 810, 260),
  },
  '9:16': {
    titleSlip: createBounds(90, 190, 270, 1040),
    figure: createSquare(658, 960, 540),
    caption: createBounds(90, 1430, 810, 300),
  },
  '16:9': {
    titleSlip: createBounds(130, 110, 250, 860),
    figure: createSquare(1370, 440, 680),
    caption: createBounds(470, 720, 760, 260),
  },
};

/** The cover of a thread-bound genealogy, with the surname's position in the classic. */
export function BookCard({ content, ratio, captionProps }: CardProps): ReactElement {
  const palette = PALETTES.book;
  const { titleSlip, figure, caption } = LAYOUTS[ratio];
  return (
    <>
      <Artwork ratio={ratio}>
        <Speckles ratio={ratio} texture="cloth" color={palette.embossing} />
        <BookSpine ratio={ratio} />
        <BrushSurname
          glyphs={content.glyphs}
          area={figure}
          color={palette.embossing}
          direction="column"
        />
        <Rect {...titleSlip} fill={palette.title} />
        <DoubleBorder bounds={insetBounds(titleSlip, 18)} color={palette.ink} />
        <VerticalText
          text={content.bookTitle}
          bounds={insetBounds(titleSlip, 46)}
          color={palette.ink}
        />
      </Artwork>
      <Caption
        {...captionProps}
        bounds={caption}
        maxTitleSize={88}
        facts={content.classicIndex ?? content.origin}
        textAlign="left"
      />
    </>
  );
}
