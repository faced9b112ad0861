import { CLASSIC_LINE_COUNT } from '@/user-data/settings';

const DEFAULT_RANGE_LENGTH = 4;
const DEFAULT_REPEAT_COUNT = 3;

export const LINE_NUMBER_RANGE = { min: 1, max: CLASSIC_LINE_COUNT, step: 1 };

export interface LoopRange {
  first: number;
  last: number;
  /** `Infinity` repeats until the user stops playback. */
  repeatCount: number;
}

export interface Cursor {
  lineNumber: number;
  /** The iteration of the range loop, from 1. */
  iteration: number;
}

export interface LoopOptions {
  /** Takes precedence over `range`. */
  isLineLooping: boolean;
  range: LoopRange | null;
}

/** Returns `null` when playback ends at `lineNumber`. */
export function getNextCursor({
  lineNumber,
  iteration,
  isLineLooping,
  range,
}: Cursor & LoopOptions): Cursor | null {
  if (isLineLooping) return { lineNumber, iteration };
  if (lineNumber < (range?.last ?? CLASSIC_LINE_COUNT))
    return { lineNumber: lineNumber + 1, iteration };
  if (range && iteration < range.repeatCount)
    return { lineNumber: range.first, iteration: iteration + 1 };
  return null;
}

export function isInRange(lineNumber: number, range: LoopRange | null): boolean {
  return range !== null && range.first <= lineNumber && lineNumber <= range.last;
}

export function isCursorInRange(
  { lineNumber, iteration }: Cursor,
  range: LoopRange | null,
): boolean {
  return range !== null && isInRange(lineNumber, range) && iteration <= range.repeatCount;
}

export function createRange(first: number): LoopRange {
  const last = Math.min(first + DEFAULT_RANGE_LENGTH - 1, CLASSIC_LINE_COUNT);
  return { first, last, repeatCount: DEFAULT_REPEAT_COUNT };
}

/** Moves one bound of `range`, and the other with it where they would cross. */
export function moveRangeBound(
  range: LoopRange,
  bound: 'first' | 'last',
  lineNumber: number,
): LoopRange {
  return bound === 'first'
    ? { ...range, first: lineNumber, last: Math.max(range.last, lineNumber) }
    : { ...range, first: Math.min(range.first, lineNumber), last: lineNumber };
}
