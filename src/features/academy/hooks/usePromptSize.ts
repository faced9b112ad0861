import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';

const WINDOW_HEIGHT_RATIO = 0.2;
const MIN_PROMPT_SIZE = 120;

/** Returns the side of a question's practice grid, which leaves room for the options below it. */
export function usePromptSize(): number {
  return Math.max(MIN_PROMPT_SIZE, Math.round(useWindowLayout().height * WINDOW_HEIGHT_RATIO));
}
