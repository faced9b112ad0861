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
