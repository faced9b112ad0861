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

/** Readings that CC-CEDICT marks "Taiwan pr.", or "also pr." for a surname, and pinyin-pro lacks. */
const CEDICT_READINGS: Record<string, string[]> = {
  危: ['wéi'],
  微: ['wéi'],
  叔: ['shú'],
  亚: ['yǎ'],
  息: ['xí'],
  昔: ['xí'],
  锡: ['xí'],
  夕: ['xì'],
  法: ['fà'],
  纵: ['zōng'],
  从: ['zòng'],
  劳: ['lào'],
  和: ['hàn'],
  多: ['duó'],
  藩: ['fán'],
  行: ['xìng'],
  鞠: ['jú'],
  麴: ['qú'],
  巫: ['wú'],
  邳: ['péi'],
};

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

/** Returns each reading that differs from `pinyin` in one syllable, by one of its replacements. */
function listVariants(
  pinyin: string,
  listReplacements: (syllable: string, index: number) => Iterable<string>,
): string[] {
  const syllables = pinyin.split(' ');
  const variants = syllables.flatMap((syllable, index) =>
    [...listReplacements(syllable, index)].map((replacement) =>
      [...syllables.slice(0, index), replacement, ...syllables.slice(index + 1)].join(' '),
    ),
  );
  return variants.filter((variant) => variant !== pinyin);
}

function listDictionaryReadings({ hanzi, pinyin }: Pick<Surname, 'hanzi' | 'pinyin'>): string[] {
  return listVariants(pinyin, (_, index) => [
    ...polyphonic(hanzi.charAt(index), { type: 'array' }).flat(),
    ...(CEDICT_READINGS[hanzi.charAt(index)] ?? []),
  ]);
}

/** Excludes each reading that `entry` mentions, because its text may give a historical one. */
function listToneVariants(
  entry: EntryFile,
  tonedSyllables: ReadonlyMap<string, ReadonlySet<string>>,
): string[] {
  const entryText = JSON.stringify(entry).toLowerCase();
  const dictionaryReadings = listDictionaryReadings(entry);
  return listVariants(
    entry.pinyin,
    (syllable) => tonedSyllables.get(removeToneMarks(syllable)) ?? [],
  ).filter((variant) => !dictionaryReadings.includes(variant) && !entryText.includes(variant));
}

export function buildDistractorIndex(content: Content): DistractorIndex {
  const glyphs = buildGlyphs(content);
  const surnames = buildSurnames(content, glyphs);
  const tonedSyllables = indexTonedSyllables();
  const simplifiedIds = findSimilarSurnames(surnames, glyphs, 'hanzi');
  const traditionalIds = findSimilarSurnames(surnames, glyphs, 'traditional');

  const distractors = surnames.map((surname, index) => ({
    everydayReading: findEverydayReading(surname),
    dictionaryReadings: listDictionaryReadings(surname),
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
