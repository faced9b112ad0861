import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import type { CardLayout, CardProps } from './cardLayout';
import { PALETTES } from './palettes';
import { Artwork } from './parts/Artwork';
import { BrushSurname } from './parts/BrushSurname';
import { Caption } from './parts/Caption';
import { CoupletScroll } from './parts/CoupletScroll';
import { DoubleBorder } from './parts/DoubleBorder';
import { FontCharacter } from './parts/FontCharacter';
import { Speckles } from './parts/Speckles';
import { CARD_SIZES, type CardRatio } from '../domain/cardFormats';
import {
  createBounds,
  createSquare,
  getSquareBounds,
  insetBounds,
  layOutGrid,
  scaleSquare,
  type Bounds,
} from '../domain/geometry';

const LAYOUTS: Record<CardRatio, CardLayout & { plaque: Bounds; leftScroll: Bounds }> = {
  '1:1': {
    plaque: createBounds(360, 60, 360, 126),
    leftScroll: createBounds(60, 110, 160, 860),
    figure: createSquare(540, 440, 460),
    caption: createBounds(250, 680, 580, 370),
  },
  '4:5': {
    plaque: createBounds(340, 80, 400, 140),
    leftScroll: createBounds(60, 200, 164, 970),
    figure: createSquare(540, 570, 560),
    caption: createBounds(275, 865, 530, 420),
  },
  '9:16': {
    plaque: createBounds(300, 190, 480, 168),
    leftScroll: createBounds(56, 430, 172, 1010),
    figure: createSquare(540, 935, 570),
    caption: createBounds(130, 1480, 820, 320),
  },
  '16:9': {
    plaque: createBounds(760, 56, 400, 136),
    leftScroll: createBounds(140, 90, 200, 900),
    figure: createSquare(960, 480, 530),
    caption: createBounds(390, 750, 1140, 300),
  },
};

/** The doorway of an ancestral hall: a plaque, a couplet and the surname on a diamond. */
export function CoupletCard({ content, ratio, captionProps }: CardProps): ReactElement {
  const palette = PALETTES.couplet;
  const { plaque, leftScroll, figure, caption } = LAYOUTS[ratio];
  const rightScroll = {
    ...leftScroll,
    x: CARD_SIZES[ratio].width - leftScroll.x - leftScroll.width,
  };
  const plaqueCharacters = [...content.plaque];
  const { firstLine, secondLine, notes } = content.couplet;
  return (
    <>
      <Artwork ratio={ratio}>
        <Speckles ratio={ratio} texture="goldLeaf" color={palette.gold} />
        <DoubleBorder bounds={plaque} color={palette.gold} fill={palette.plaque} />
        {layOutGrid(insetBounds(plaque, 18), plaqueCharacters.length, 1).map((square, index) => (
          <FontCharacter
            key={index}
            character={plaqueCharacters[index]!}
            square={square}
            color={palette.gold}
          />
        ))}
        {/* The first line hangs on the right. The columns of a long line run towards the centre. */}
        <CoupletScroll text={firstLine} bounds={rightScroll} columnOrder="rightToLeft" />
        <CoupletScroll text={secondLine} bounds={leftScroll} columnOrder="leftToRight" />
        <G transform={`rotate(45 ${figure.centerX} ${figure.centerY})`}>
          <DoubleBorder
            bounds={getSquareBounds(scaleSquare(figure, Math.SQRT1_2))}
            color={palette.gold}
            fill={palette.scroll}
          />
        </G>
        <BrushSurname
          glyphs={content.glyphs}
          area={scaleSquare(figure, 0.52)}
          color={palette.title}
        />
      </Artwork>
      <Caption {...captionProps} bounds={caption} maxTitleSize={72} notes={notes} />
    </>
  );
}
