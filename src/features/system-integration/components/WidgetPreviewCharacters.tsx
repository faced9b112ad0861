import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Glyph } from '@/catalog/components/Glyph';
import { AppText } from '@/design-system/components/AppText';
import type { ColorName } from '@/design-system/tokens/colors';

import { GUIDE_PLATFORM } from '../guidePlatform';

const GLYPH_SIZE = 54;
const SERIF_STYLE = { fontSize: 46, lineHeight: GLYPH_SIZE };

interface WidgetPreviewCharactersProps {
  characters: string;
  color: ColorName;
}

/** A widget draws its characters in the serif font on iOS, and as brush strokes on Android. */
export function WidgetPreviewCharacters({
  characters,
  color,
}: WidgetPreviewCharactersProps): ReactElement {
  if (GUIDE_PLATFORM === 'ios') {
    return (
      <AppText variant="characterLarge" color={color} style={SERIF_STYLE}>
        {characters}
      </AppText>
    );
  }
  return (
    <View className="flex-row">
      {[...characters].map((character, index) => (
        <Glyph key={index} character={character} size={GLYPH_SIZE} color={color} />
      ))}
    </View>
  );
}
