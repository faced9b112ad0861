import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { PracticeGrid } from '@/design-system/components/PracticeGrid';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { getChineseText } from '../localizedText';
import type { ClassicLine } from '../types';
import { Glyph } from './Glyph';

const CELL_GAP = 8;
const GLYPH_RATIO = 0.86;

interface ClassicLineGridProps {
  line: ClassicLine;
  width: number;
  variant?: 'plain' | 'feature';
  /** The indexes of the cells that have the accent colour. */
  accentIndexes?: readonly number[];
  /** The indexes of the cells whose character and reading are omitted. */
  blankIndexes?: readonly number[];
}

/** One line of the classic on practice grids, with each reading above its character. */
export function ClassicLineGrid({
  line,
  width,
  variant = 'plain',
  accentIndexes = [],
  blankIndexes = [],
}: ClassicLineGridProps): ReactElement {
  const { script, phoneticSystem } = useReadingPreferences();
  const characters = [...getChineseText(line, script)];
  const cellSize = Math.floor((width + CELL_GAP) / characters.length) - CELL_GAP;
  const isFeature = variant === 'feature';

  return (
    <View className="flex-row justify-center" style={{ gap: CELL_GAP }}>
      {characters.map((character, index) => {
        const isBlank = blankIndexes.includes(index);
        return (
          <View key={index} className="items-center justify-end gap-1" style={{ width: cellSize }}>
            {phoneticSystem !== null && !isBlank && (
              <AppText
                variant="barCaption"
                color={isFeature ? 'onFeatureMuted' : 'foregroundMuted'}
              >
                {line[phoneticSystem][index]}
              </AppText>
            )}
            <PracticeGrid
              size={cellSize}
              variant={accentIndexes.includes(index) ? 'accent' : variant}
            >
              {!isBlank && (
                <Glyph
                  character={character}
                  size={cellSize * GLYPH_RATIO}
                  color={isFeature ? 'onFeature' : 'foreground'}
                />
              )}
            </PracticeGrid>
          </View>
        );
      })}
    </View>
  );
}
