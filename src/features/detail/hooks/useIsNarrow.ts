import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/design-system/theme/ThemeContext';

const NARROW_MAX_WIDTH = 350;

/** True when, at the current text scale, a paragraph needs the full width of the window. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width / useTheme().textScale < NARROW_MAX_WIDTH;
}
