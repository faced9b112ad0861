import type { ReactElement } from 'react';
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
export function SurnameGlyph({ surname, size, color }: SurnameGlyphProps): ReactElement {
  const characters = getCharacters(surname, useTheme().script);
  if (!surname.isCompound) return <Glyph character={characters} size={size} color={color} />;
  return (
    <View className="flex-row items-center" style={{ width: size, height: size }}>
      {[...characters].map((character, index) => (
        <Glyph key={index} character={character} size={size / characters.length} color={color} />
      ))}
    </View>
  );
}
