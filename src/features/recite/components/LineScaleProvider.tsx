import type { ReactElement, ReactNode } from 'react';

import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { ThemeContext, useTheme } from '@/design-system/theme/ThemeContext';

/** The width that a line, its number and its mark need at a text scale of 1. */
const MIN_LINE_WIDTH = 320;
const TABLET_SCALE = 1.3;

interface LineScaleProviderProps {
  linesPerRow: number;
  children: ReactNode;
}

/** Enlarges the text of `children` on a tablet, and limits it to the scale at which a line fits. */
export function LineScaleProvider({ linesPerRow, children }: LineScaleProviderProps): ReactElement {
  const theme = useTheme();
  const { width, isTablet } = useWindowLayout();
  const textScale = Math.min(
    theme.textScale * (isTablet ? TABLET_SCALE : 1),
    width / linesPerRow / MIN_LINE_WIDTH,
  );
  return <ThemeContext value={{ ...theme, textScale }}>{children}</ThemeContext>;
}
