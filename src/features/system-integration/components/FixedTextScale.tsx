import type { ReactElement, ReactNode } from 'react';

import { ThemeContext, useTheme } from '@/design-system/theme/ThemeContext';

/** Renders an illustration of fixed size, whose text ignores the text scale. */
export function FixedTextScale({ children }: { children: ReactNode }): ReactElement {
  const theme = useTheme();
  return <ThemeContext value={{ ...theme, textScale: 1 }}>{children}</ThemeContext>;
}
