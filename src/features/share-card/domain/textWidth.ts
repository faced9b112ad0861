const WIDE_CHARACTER_PATTERN = /[A-Zmw\u{2E80}-\u{10FFFF}]/u;
const WIDE_CHARACTER_WIDTH = 1.1;
const NARROW_CHARACTER_WIDTH = 0.66;

/** Returns a generous estimate of the width of `text` in the bold serif face, in ems. */
export function estimateTextWidth(text: string): number {
  return [...text].reduce(
    (width, character) =>
      width +
      (WIDE_CHARACTER_PATTERN.test(character) ? WIDE_CHARACTER_WIDTH : NARROW_CHARACTER_WIDTH),
    0,
  );
}

/**
 * Returns the width at which Chinese `text` wraps into rows of about equal length. It includes one
 * spare character, because a row cannot start with punctuation.
 */
export function computeBalancedWidth(
  text: string,
  characterWidth: number,
  maxWidth: number,
): number {
  const rowCount = Math.ceil(text.length / (Math.floor(maxWidth / characterWidth) - 1));
  return (Math.ceil(text.length / rowCount) + 1) * characterWidth;
}
