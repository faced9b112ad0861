import { polyphonic } from 'pinyin-pro';

import type { Surname } from '@/catalog/types';

/** Text that a speech engine receives in place of text that it may misread. */
export interface Homophones {
  /** For a context in which the key is known to be the surname. */
  bySurname: Record<string, string>;
  /** The keys of `bySurname` whose surname reading differs from their everyday reading. */
  irregularSurnames: string[];
  /** For a tone-marked pinyin syllable inside Chinese text. */
  bySyllable: Record<string, string>;
}

/** The tone of these characters depends on the next syllable. */
const TONE_SANDHI_CHARACTERS = '一不七八';
const SYLLABLE_PATTERN = /(?<=[\p{Script=Han}（、] ?)[a-zü]*[āáǎàēéěèīíǐìōóǒòūúǔùǖǘǚǜ][a-z]*/gu;

function listGb2312Characters(firstLeadByte: number, lastLeadByte: number): string[] {
  const bytes: number[] = [];
  for (let leadByte = firstLeadByte; leadByte <= lastLeadByte; leadByte += 1) {
    for (let trailByte = 0xa1; trailByte <= 0xfe; trailByte += 1) bytes.push(leadByte, trailByte);
  }
  return new TextDecoder('gbk').decode(Uint8Array.from(bytes)).match(/\p{Script=Han}/gu) ?? [];
}

/** Levels 1 and 2 of GB 2312, the basic character set of simplified Chinese. */
const COMMON_CHARACTERS = new Set(listGb2312Characters(0xb0, 0xd7));
const STANDARD_CHARACTERS = new Set(listGb2312Characters(0xb0, 0xf7));

/** Returns the distinct readings of `character`, the everyday reading first. */
function listReadings(character: string): string[] {
  return [...new Set(polyphonic(character, { type: 'array' })[0])];
}

function isPolyphonic(character: string): boolean {
  return listReadings(character).length > 1;
}

/**
 * Maps each syllable to a character with that everyday reading. It prefers a character with no other
 * reading, then one of level 1, then the most frequent in `corpus`.
 */
function indexHomophones(corpus: string): Map<string, string> {
  const counts = new Map<string, number>();
  for (const character of corpus) counts.set(character, (counts.get(character) ?? 0) + 1);

  const candidates = [...STANDARD_CHARACTERS]
    .filter((character) => !TONE_SANDHI_CHARACTERS.includes(character))
    .sort(
      (first, second) =>
        Number(COMMON_CHARACTERS.has(second)) - Number(COMMON_CHARACTERS.has(first)) ||
        (counts.get(second) ?? 0) - (counts.get(first) ?? 0),
    );
  const unambiguousCandidates = candidates.filter((character) => !isPolyphonic(character));

  const homophones = new Map<string, string>();
  for (const character of [...unambiguousCandidates, ...candidates]) {
    const [reading] = listReadings(character);
    if (reading && !homophones.has(reading)) homophones.set(reading, character);
  }
  return homophones;
}

function isIrregular(character: string, syllable: string | undefined): boolean {
  return listReadings(character)[0] !== syllable || !STANDARD_CHARACTERS.has(character);
}

/** `corpus` is the text of all entries. */
export function buildHomophones(
  surnames: readonly Pick<Surname, 'hanzi' | 'pinyin'>[],
  corpus: string,
): Homophones {
  const homophones = indexHomophones(corpus);

  function selectSpokenCharacter(character: string, syllable = ''): string {
    const homophone = homophones.get(syllable);
    if (homophone === undefined) return character;
    if (isIrregular(character, syllable)) return homophone;
    // A neighbouring character can select another reading, but a rare homophone is the greater risk.
    const isReliable = COMMON_CHARACTERS.has(homophone) && !isPolyphonic(homophone);
    return isPolyphonic(character) && isReliable ? homophone : character;
  }

  const result: Homophones = { bySurname: {}, irregularSurnames: [], bySyllable: {} };
  for (const { hanzi, pinyin } of surnames) {
    const characters = [...hanzi];
    const syllables = pinyin.split(' ');
    const spokenText = characters
      .map((character, index) => selectSpokenCharacter(character, syllables[index]))
      .join('');
    if (spokenText === hanzi) continue;
    result.bySurname[hanzi] = spokenText;
    if (characters.some((character, index) => isIrregular(character, syllables[index])))
      result.irregularSurnames.push(hanzi);
  }
  for (const syllable of corpus.match(SYLLABLE_PATTERN) ?? []) {
    const homophone = homophones.get(syllable);
    if (homophone !== undefined) result.bySyllable[syllable] = homophone;
  }
  return result;
}
