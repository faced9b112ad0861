import { useIsCompact } from '@/design-system/hooks/useIsCompact';

const NARROW_MAX_WIDTH = 350;

/** True when, at the current text scale, a paragraph needs the full width of the window. */
export function useIsNarrow(): boolean {
  return useIsCompact(NARROW_MAX_WIDTH);
}
