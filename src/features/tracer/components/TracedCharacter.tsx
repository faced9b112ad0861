import type { ReactElement } from 'react';
import { G, Path, Svg } from 'react-native-svg';

import { GLYPH_TRANSFORM, GLYPH_VIEW_BOX } from '@/catalog/glyphGeometry';
import { useGlyph } from '@/catalog/queries';
import { PracticeGrid } from '@/design-system/components/PracticeGrid';
import { useTheme } from '@/design-system/theme/ThemeContext';

import type { CharacterProgress } from '../domain/tracerState';

interface TracedCharacterProps {
  progress: CharacterProgress;
  size: number;
}

/** A finished character, in which the missed and skipped strokes are highlighted. */
export function TracedCharacter({ progress, size }: TracedCharacterProps): ReactElement {
  const { colors } = useTheme();
  const { data: glyph } = useGlyph(progress.character);
  return (
    <PracticeGrid size={size} variant="feature">
      <Svg width={size} height={size} viewBox={GLYPH_VIEW_BOX}>
        <G transform={GLYPH_TRANSFORM}>
          {glyph?.strokes.map((outline, index) => {
            const isCorrect = progress.outcomes[index] === 'firstAttempt';
            return (
              <Path
                key={index}
                d={outline}
                fill={isCorrect ? colors.onFeature : colors.onFeatureAccent}
              />
            );
          })}
        </G>
      </Svg>
    </PracticeGrid>
  );
}
