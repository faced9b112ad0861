import { getTone, removeToneMarks } from '@/catalog/pinyin';

export interface Syllable {
  /** Empty for a syllable that pinyin starts with a vowel, y or w. */
  initial: string;
  /** The full form (iou, uei, uen, üe); empty after the initials of zhi, chi, shi, ri, zi, ci, si. */
  final: string;
  tone: number;
}

/** Ordered replacements that reverse pinyin's spelling conventions. */
const SPELLING_RULES: [pattern: RegExp, replacement: string][] = [
  [/^yu/, 'ü'],
  [/^yi?/, 'i'],
  [/^wu?/, 'u'],
  [/^([jqx])u/, '$1ü'],
  [/iu$/, 'iou'],
  [/ui$/, 'uei'],
  [/un$/, 'uen'],
  [/^([zcs]h?|r)i$/, '$1'],
];

export function parseSyllable(pinyin: string): Syllable {
  const spelling = SPELLING_RULES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    removeToneMarks(pinyin),
  );
  const initial = /^([zcs]h|[bpmfdtnlgkhjqxrzcs])?/.exec(spelling)?.[0] ?? '';
  return { initial, final: spelling.slice(initial.length), tone: getTone(pinyin) };
}
