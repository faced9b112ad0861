import { pinyin as getPinyin, polyphonic } from 'pinyin-pro';

import { getTone, NEUTRAL_TONE, removeToneMarks } from '@/catalog/pinyin';
import type { Surname } from '@/catalog/types';
import type { DistractorIndex } from '@/features/academy/domain/distractorIndex';

import { buildGlyphs } from './buildGlyphs';
import { buildSurnames } from './buildSurnames';
import { findSimilarSurnames } from './findSimilarSurnames';
import type { Content, EntryFile } from '../content/loadContent';
import { listCommonCharacters } from '../handwriting/characterData';
import { convertToZhuyin } from '../phonetics/convertToZhuyin';

/** Maps a toneless syllable to the toned syllables that common characters have. */
function indexTonedSyllables(): Map<string, Set<string>> {
  const index = new Map<string, Set<string>>();
  for (const character of listCommonCharacters()) {
    const syllable = getPinyin(character);
    if (getTone(syllable) === NEUTRAL_TONE) continue;
    const key = removeToneMarks(syllable);
    index.set(key, (index.get(key) ?? new Set<string>()).add(syllable));
  }
  return index;
}

function findEverydayReading({ hanzi, pinyin, alternateReadings }: Surname): string | null {
  const reading = [...hanzi].map((character) => getPinyin(character)).join(' ');
  return [pinyin, ...alternateReadings].includes(reading) ? null : reading;
}

/** Excludes each reading that `entry` mentions, because its text may give a historical one. */
function listToneVariants(
  entry: EntryFile,
  tonedSyllables: ReadonlyMap<string, ReadonlySet<string>>,
): string[] {
  const entryText = JSON.stringify(entry).toLowerCase();
  const syllables = entry.pinyin.split(' ');
  const variants = syllables.flatMap((syllable, index) => {
    // A family may use a dictionary reading that its entry does not list.
    const dictionaryReadings = polyphonic(entry.hanzi.charAt(index), { type: 'array' }).flat();
    return [...(tonedSyllables.get(removeToneMarks(syllable)) ?? [])]
      .filter((variant) => !dictionaryReadings.includes(variant))
      .map((variant) =>
        [...syllables.slice(0, index), variant, ...syllables.slice(index + 1)].join(' '),
      );
  });
  return variants.filter((variant) => !entryText.includes(variant));
}

export function buildDistractorIndex(content: Content): DistractorIndex {
  const glyphs = buildGlyphs(content);
  const surnames = buildSurnames(content, glyphs);
  const tonedSyllables = indexTonedSyllables();
  const simplifiedIds = findSimilarSurnames(surnames, glyphs, 'hanzi');
  const traditionalIds = findSimilarSurnames(surnames, glyphs, 'traditional');

  const distractors = surnames.map((surname, index) => ({
    everydayReading: findEverydayReading(surname),
    toneVariants: listToneVariants(content.entries[index]!, tonedSyllables),
    similarSurnameIds: { simplified: simplifiedIds[index]!, traditional: traditionalIds[index]! },
  }));
  const syllables = [
    ...surnames.flatMap(({ pinyin, alternateReadings }) => [pinyin, ...alternateReadings]),
    ...distractors.flatMap(({ everydayReading, toneVariants }) => [
      everydayReading,
      ...toneVariants,
    ]),
  ].flatMap((reading) => reading?.split(' ') ?? []);

  return {
    surnames: distractors,
    zhuyinBySyllable: Object.fromEntries(
      syllables.map((syllable) => [syllable, convertToZhuyin(syllable)]),
    ),
  };
}
