import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';

/** A stacked layout leaves room for the options below the prompt. */
const HEIGHT_RATIOS = { phone: 0.2, tablet: 0.27, landscape: 0.34 };
/** Keeps a compound surname inside a flashcard in a narrow window. */
const MAX_WIDTH_RATIO = 0.45;
const MIN_PROMPT_SIZE = 120;
/** Keeps a compound surname inside one pane of a `SplitView`. */
const MAX_PROMPT_SIZE = 320;

/** Returns the side of a question's practice grid. */
export function usePromptSize(): number {
  const { width, height, isTablet, isLandscape } = useWindowLayout();
  const stackedRatio = isTablet ? HEIGHT_RATIOS.tablet : HEIGHT_RATIOS.phone;
  const heightRatio = isLandscape ? HEIGHT_RATIOS.landscape : stackedRatio;
  const size = Math.min(height * heightRatio, width * MAX_WIDTH_RATIO, MAX_PROMPT_SIZE);
  return Math.max(MIN_PROMPT_SIZE, Math.round(size));
}
