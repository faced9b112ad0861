import type { CardContent } from '../domain/cardContent';
import type { CardRatio } from '../domain/cardFormats';
import { createBounds, createSquare, type Bounds, type Square } from '../domain/geometry';
import type { CaptionProps } from './parts/Caption';

export interface CardProps {
  content: CardContent;
  ratio: CardRatio;
  captionProps: Pick<CaptionProps, 'scale' | 'palette' | 'title'>;
}

export interface CardLayout {
  /** The area of the surname's characters and their ornament. */
  figure: Square;
  caption: Bounds;
}

/** The layouts of the framed styles. The two long ratios have space for the entry's trivia. */
export const FRAMED_LAYOUTS: Record<CardRatio, CardLayout & { hasTrivia: boolean }> = {
  '1:1': {
    figure: createSquare(540, 405, 570),
    caption: createBounds(130, 705, 820, 270),
    hasTrivia: false,
  },
  '4:5': {
    figure: createSquare(540, 520, 700),
    caption: createBounds(130, 900, 820, 310),
    hasTrivia: false,
  },
  '9:16': {
    figure: createSquare(540, 610, 750),
    caption: createBounds(140, 1010, 800, 730),
    hasTrivia: true,
  },
  '16:9': {
    figure: createSquare(540, 540, 720),
    caption: createBounds(990, 140, 780, 780),
    hasTrivia: true,
  },
};
