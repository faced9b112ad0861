import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGlyph } from '@/catalog/queries';
import { QueryContent } from '@/design-system/components/QueryContent';

import type { CardGlyph } from '../domain/cardContent';

interface GlyphLoaderProps {
  /** At least one character. */
  characters: readonly string[];
  children: (glyphs: CardGlyph[]) => ReactNode;
}

/** Renders `children` once the stroke data of all `characters` has loaded. */
export function GlyphLoader({ characters, children }: GlyphLoaderProps): ReactElement {
  const { t } = useTranslation('shareCard');
  const character = characters[0]!;
  return (
    <QueryContent query={useGlyph(character)} errorTitle={t('unavailable')}>
      {(strokeGlyph) => {
        const glyph = { character, strokes: strokeGlyph?.strokes ?? [] };
        if (characters.length === 1) return children([glyph]);
        return (
          <GlyphLoader characters={characters.slice(1)}>
            {(remainingGlyphs) => children([glyph, ...remainingGlyphs])}
          </GlyphLoader>
        );
      }}
    </QueryContent>
  );
}
