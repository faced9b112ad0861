import { useWindowDimensions } from 'react-native';

import { useTheme } from '../theme/ThemeContext';

const COMPACT_MAX_WIDTH = 300;

/** True when the window is too narrow, at the current text scale, for two blocks of text in a row. */
export function useIsCompact(maxWidth: number = COMPACT_MAX_WIDTH): boolean {
  return useWindowDimensions().width / useTheme().textScale < maxWidth;
}
