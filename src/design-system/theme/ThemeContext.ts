import { createContext, use } from 'react';

import type { Script } from '@/i18n/languages';

import { resolveColors, type ColorScheme, type ThemeColors } from '../tokens/colors';

export interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
  /** The product of the app's font setting and the system font scale. */
  textScale: number;
  script: Script;
}

export const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: resolveColors('light', 'red'),
  textScale: 1,
  script: 'simplified',
});

export function useTheme(): Theme {
  return use(ThemeContext);
}
