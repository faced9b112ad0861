import { CLASSIC_LINES } from '@/catalog/classicLines';
import { getChineseText } from '@/catalog/localizedText';
import { getSurname } from '@/catalog/surnames';
import type { ClassicLine } from '@/catalog/types';
import type { Script } from '@/i18n/languages';
import { getSpokenSurname } from '@/speech/homophones';

export const LINE_LENGTH = 4;

export const TEXT_VISIBILITIES = ['all', 'first', 'none'] as const;
export type TextVisibility = (typeof TEXT_VISIBILITIES)[number];

const VISIBLE_CHARACTER_COUNTS = { all: LINE_LENGTH, first: 1, none: 0 };
const HIDDEN_CHARACTER = '＿';

export interface VisibilityOptions {
  visibility: TextVisibility;
  revealedLineNumbers: readonly number[];
}

export function getLine(lineNumber: number): ClassicLine {
  const line = CLASSIC_LINES[lineNumber - 1];
  if (!line) throw new RangeError(`The classic has no line ${lineNumber}`);
  return line;
}

/** Returns the characters of a line, with a blank for each one after the first `visibleCount`. */
export function formatMaskedLine(lineNumber: number, visibleCount: number, script: Script): string {
  return getChineseText(getLine(lineNumber), script)
    .slice(0, visibleCount)
    .padEnd(LINE_LENGTH, HIDDEN_CHARACTER);
}

export function getSpokenLine({ hans, surnameIds }: ClassicLine): string {
  return surnameIds.map((id) => getSpokenSurname(getSurname(id).hanzi)).join('') || hans;
}

/** Returns the column index of the first character of each compound surname. */
export function listCompoundColumns({ surnameIds }: ClassicLine): number[] {
  const columns: number[] = [];
  let column = 0;
  for (const { hanzi, isCompound } of surnameIds.map(getSurname)) {
    if (isCompound) columns.push(column);
    column += hanzi.length;
  }
  return columns;
}

export function countVisibleCharacters(
  lineNumber: number,
  { visibility, revealedLineNumbers }: VisibilityOptions,
): number {
  return revealedLineNumbers.includes(lineNumber)
    ? LINE_LENGTH
    : VISIBLE_CHARACTER_COUNTS[visibility];
}
