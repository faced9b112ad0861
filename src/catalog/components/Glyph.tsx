import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { CharacterCell } from '@/design-system/components/CharacterCell';
import { useTheme } from '@/design-system/theme/ThemeContext';
import type { ColorName } from '@/design-system/tokens/colors';

import { GLYPH_TRANSFORM, GLYPH_VIEW_BOX } from '../glyphGeometry';
import { useGlyph } from '../queries';

interface GlyphProps {
  character: string;
  size: number;
  color?: ColorName;
}

/** A brush-style character, or the font's glyph when there is no stroke data. Decorative. */
export const Glyph = memo(function Glyph({
  character,
  size,
  color = 'foreground',
}: GlyphProps): ReactElement {
  const { colors } = useTheme();
  const { data: glyph, isPending } = useGlyph(character);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {glyph && (
        <Svg width={size} height={size} viewBox={GLYPH_VIEW_BOX}>
          {/* All outlines have the same winding, so one path fills their union. */}
          <Path d={glyph.strokes.join('')} transform={GLYPH_TRANSFORM} fill={colors[color]} />
        </Svg>
      )}
      {!glyph && !isPending && <CharacterCell character={character} size={size} color={color} />}
    </View>
  );
});
