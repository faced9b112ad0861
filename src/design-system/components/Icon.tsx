import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
// eslint-disable-next-line no-restricted-imports -- An icon is one glyph, with no text variant.
import { Text } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import type { ColorName } from '../tokens/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

const ICON_SIZES = { small: 16, medium: 20, large: 24, extraLarge: 30 } as const;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZES;
  color?: ColorName;
}

/** Decorative: the control that contains an icon carries the accessibility label. */
export function Icon({ name, size = 'medium', color = 'foreground' }: IconProps): ReactElement {
  const { colors } = useTheme();
  // App loads the font, so the library's two wrapper components are not needed.
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      cssInterop={false}
      style={{
        fontFamily: Ionicons.getFontFamily(),
        fontSize: ICON_SIZES[size],
        color: colors[color],
      }}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}
