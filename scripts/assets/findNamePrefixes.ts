import { polyphonic } from 'pinyin-pro';

import { formatProperNoun, removeToneMarks } from '@/catalog/pinyin';
import type { LocalizedText, Surname } from '@/catalog/types';

const wordSegmenter = new Intl.Segmenter('zh', { granularity: 'word' });

function isDictionaryWord(text: string): boolean {
  return [...wordSegmenter.segment(text)].length === 1;
}

/**
 * Returns the surname and first given-name character of each person in `paragraphs`. The English text
 * identifies them: 仇牧 is a name where it says "Qiu Mu". A dictionary word, such as 曾经, never is.
 */
export function findNamePrefixes(
  { hanzi, pinyin }: Pick<Surname, 'hanzi' | 'pinyin'>,
  paragraphs: readonly LocalizedText[],
): string[] {
  const romanizedSurname = formatProperNoun(removeToneMarks(pinyin));
  const candidatePattern = new RegExp(`${hanzi}\\p{Script=Han}`, 'gu');
  const prefixes = paragraphs.flatMap(({ hans, en }) =>
    (hans.match(candidatePattern) ?? []).filter((candidate) => {
      const syllables = polyphonic(candidate, { type: 'array', toneType: 'none' }).at(-1) ?? [];
      return syllables.some((syllable) =>
        en.includes(`${romanizedSurname} ${formatProperNoun(syllable)}`),
      );
    }),
  );
  return [...new Set(prefixes)].filter((prefix) => !isDictionaryWord(prefix));
}
