import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/design-system/theme/ThemeContext';
import type { ColorName } from '@/design-system/tokens/colors';

import { getCharacters } from '../surnameText';
import type { Surname } from '../types';
import { Glyph } from './Glyph';

interface SurnameGlyphProps {
  surname: Surname;
  size: number;
  color?: ColorName;
}

/** The surname in the current script, in a square of `size`. */
export const SurnameGlyph = memo(function SurnameGlyph({
  surname,
  size,
  color,
}: SurnameGlyphProps): ReactElement {
  const characters = [...getCharacters(surname, useTheme().script)];
  return (
    <View className="flex-row items-center" style={{ width: size, height: size }}>
      {characters.map((character, index) => (
        <Glyph key={index} character={character} size={size / characters.length} color={color} />
      ))}
    </View>
  );
});
