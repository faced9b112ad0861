import { CLASSIC_LINES } from '@/catalog/classicLines';
import { getSurname } from '@/catalog/surnames';
import type { ClassicLine, Surname } from '@/catalog/types';

interface ClassicLocation {
  line: ClassicLine;
  previousLine: ClassicLine | undefined;
  /** The indexes of the surname's characters within `line`. */
  characterIndexes: number[];
}

export function locateInClassic({ id, hanzi }: Surname): ClassicLocation {
  const lineIndex = CLASSIC_LINES.findIndex(({ surnameIds }) => surnameIds.includes(id));
  const line = CLASSIC_LINES[lineIndex];
  if (!line) throw new RangeError(`The surname with id ${id} is not in the classic`);
  const startIndex = line.surnameIds
    .slice(0, line.surnameIds.indexOf(id))
    .reduce((total, precedingId) => total + getSurname(precedingId).hanzi.length, 0);
  return {
    line,
    previousLine: CLASSIC_LINES[lineIndex - 1],
    characterIndexes: [...hanzi].map((_, offset) => startIndex + offset),
  };
}
