import type { TextInputProps } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { scaleTextVariant, type TextVariant } from '../tokens/typography';

/** Theme props for a TextInput. It keeps the system font, which covers any typed character. */
export function useTextInputProps(variant: TextVariant = 'readingEnglish'): TextInputProps {
  const { colors, scheme, textScale } = useTheme();
  return {
    allowFontScaling: false,
    keyboardAppearance: scheme,
    placeholderTextColor: colors.foregroundSubtle,
    cursorColor: colors.accent,
    style: {
      color: colors.foreground,
      fontSize: scaleTextVariant(variant, textScale).fontSize,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  };
}
