import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PracticeGrid, type PracticeGridVariant } from '@/design-system/components/PracticeGrid';
import { useTheme } from '@/design-system/theme/ThemeContext';

import { getCharacters } from '../surnameText';
import type { Surname } from '../types';
import { Glyph } from './Glyph';

const COMPOUND_CELL_RATIO = 0.66;
const GLYPH_RATIO = 0.88;

interface SurnameGridProps {
  surname: Surname;
  /** The side of the cell of a one-character surname. A compound has two smaller cells. */
  size: number;
  variant?: PracticeGridVariant;
}

/** The surname on practice grids, one cell for each character. */
export function SurnameGrid({ surname, size, variant }: SurnameGridProps): ReactElement {
  const characters = getCharacters(surname, useTheme().script);
  const cellSize = Math.round(surname.isCompound ? size * COMPOUND_CELL_RATIO : size);
  return (
    <View accessible role="img" aria-label={characters} className="flex-row gap-1">
      {[...characters].map((character, index) => (
        <PracticeGrid key={index} size={cellSize} variant={variant}>
          <Glyph
            character={character}
            size={cellSize * GLYPH_RATIO}
            color={variant === 'feature' ? 'onFeature' : 'foreground'}
          />
        </PracticeGrid>
      ))}
    </View>
  );
}
