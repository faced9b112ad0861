import { useMemo, type ReactElement, type ReactNode } from 'react';

import { ThemeContext, useTheme } from '@/design-system/theme/ThemeContext';

/** Renders an illustration of fixed size, whose text ignores the text scale. */
export function FixedTextScale({ children }: { children: ReactNode }): ReactElement {
  const theme = useTheme();
  const unscaledTheme = useMemo(() => ({ ...theme, textScale: 1 }), [theme]);
  return <ThemeContext value={unscaledTheme}>{children}</ThemeContext>;
}
