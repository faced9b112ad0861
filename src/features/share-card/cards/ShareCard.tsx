import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';

import { BookCard } from './BookCard';
import type { CardProps } from './cardLayout';
import { CopybookCard } from './CopybookCard';
import { CoupletCard } from './CoupletCard';
import { LandscapeCard } from './LandscapeCard';
import { PALETTES } from './palettes';
import { PaperCard } from './PaperCard';
import { PorcelainCard } from './PorcelainCard';
import { PosterCard } from './PosterCard';
import { RubbingCard } from './RubbingCard';
import { CARD_SIZES, type CardStyle } from '../domain/cardFormats';

const CARD_COMPONENTS: Record<CardStyle, ComponentType<CardProps>> = {
  paper: PaperCard,
  rubbing: RubbingCard,
  couplet: CoupletCard,
  landscape: LandscapeCard,
  porcelain: PorcelainCard,
  book: BookCard,
  copybook: CopybookCard,
  poster: PosterCard,
};

export interface ShareCardProps extends Omit<CardProps, 'captionProps'> {
  cardStyle: CardStyle;
  /** Points for each pixel of the exported image. */
  scale: number;
}

/** One card. The thumbnail, the preview and the exported image differ only in `scale`. */
export function ShareCard({ cardStyle, content, ratio, scale }: ShareCardProps): ReactElement {
  const CardComponent = CARD_COMPONENTS[cardStyle];
  const palette = PALETTES[cardStyle];
  const { width, height } = CARD_SIZES[ratio];
  return (
    <View
      className="pointer-events-none overflow-hidden"
      style={{
        width: width * scale,
        height: height * scale,
        backgroundColor: palette.background,
      }}
    >
      <CardComponent
        content={content}
        ratio={ratio}
        captionProps={{ scale, palette, title: content.title }}
      />
    </View>
  );
}
