import { MAX_NOTE_LENGTH } from '@/user-data/records';

/** A part ends at most this many characters early, to keep a word or a sentence whole. */
const MAX_BOUNDARY_DISTANCE = 100;
const BOUNDARY_PATTERN = /[\s。！？；]/;

function findPartEnd(characters: readonly string[], start: number): number {
  const maxEnd = start + MAX_NOTE_LENGTH;
  if (maxEnd >= characters.length) return characters.length;
  for (let end = maxEnd; end >= maxEnd - MAX_BOUNDARY_DISTANCE; end -= 1) {
    if (BOUNDARY_PATTERN.test(characters[end - 1]!)) return end;
  }
  return maxEnd;
}

/** Splits `text` into parts of at most MAX_NOTE_LENGTH code points, which concatenate to `text`. */
export function splitNoteText(text: string): string[] {
  const characters = [...text];
  const parts: string[] = [];
  let start = 0;
  while (start < characters.length) {
    const end = findPartEnd(characters, start);
    parts.push(characters.slice(start, end).join(''));
    start = end;
  }
  return parts;
}
