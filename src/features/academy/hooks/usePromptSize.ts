import { useWindowDimensions } from 'react-native';

/** Leaves room for the options below the prompt. */
const MAX_HEIGHT_RATIO = 0.2;
/** Keeps a compound surname inside a flashcard in a narrow window. */
const MAX_WIDTH_RATIO = 0.45;
const MIN_PROMPT_SIZE = 120;

/** Returns the side of a question's practice grid. */
export function usePromptSize(): number {
  const { width, height } = useWindowDimensions();
  const availableSize = Math.min(height * MAX_HEIGHT_RATIO, width * MAX_WIDTH_RATIO);
  return Math.max(MIN_PROMPT_SIZE, Math.round(availableSize));
}
