/** Returns the first capture group of each match of the global `pattern` in `text`. */
export function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]!);
}
