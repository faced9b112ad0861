import { getTone, removeToneMarks } from '@/catalog/pinyin';
import type { StrokeGlyph, Surname } from '@/catalog/types';
import type { PopulationBand } from '@/catalog/vocabulary';

import { ContentError, type Content, type EntryFile } from '../content/loadContent';
import { convertToZhuyin } from '../phonetics/convertToZhuyin';

function getPopulationBand(rank: number | null): PopulationBand {
  if (rank === null || rank > 300) return 'rare';
  if (rank > 100) return 'top300';
  return rank > 10 ? 'top100' : 'top10';
}

/** The tone digit sorts before any letter, so li precedes lian; v sorts lü after lu. */
function getPinyinSortKey(pinyin: string): string {
  return pinyin
    .split(' ')
    .map((syllable) => `${removeToneMarks(syllable).replace('ü', 'v')}${getTone(syllable)}`)
    .join('');
}

export function buildSurnames(
  content: Content,
  glyphs: ReadonlyMap<string, StrokeGlyph>,
): Surname[] {
  const { entries, classic, strokeCorrections } = content;
  const classicIds = classic.flatMap(({ surnameIds }) => surnameIds);
  const idsByPinyin = entries
    .map(({ id, pinyin }) => ({ id, sortKey: getPinyinSortKey(pinyin) }))
    .sort((first, second) => first.sortKey.localeCompare(second.sortKey, 'en'))
    .map(({ id }) => id);

  function countStrokes(entry: EntryFile, field: 'hanzi' | 'traditional'): number {
    return [...entry[field]].reduce((total, character) => {
      const strokeCount =
        strokeCorrections.strokeCounts[character] ?? glyphs.get(character)?.strokes.length;
      if (strokeCount !== undefined) return total + strokeCount;
      const message = `"${character}" has no stroke data; add it to strokeCounts in stroke-corrections.yaml`;
      throw new ContentError([{ file: entry.file, field, message }]);
    }, 0);
  }

  return entries.map((entry) => {
    const { id, hanzi, traditional, pinyin, popRank } = entry;
    const rankedEntry = entries.find((other) => other.id === entry.countedWithId) ?? entry;
    return {
      id,
      hanzi,
      traditional,
      variantForms: entry.variantForms,
      pinyin,
      zhuyin: convertToZhuyin(pinyin),
      alternateReadings: entry.alternateReadings,
      alternateZhuyinReadings: entry.alternateReadings.map(convertToZhuyin),
      initial: removeToneMarks(pinyin).charAt(0).toUpperCase(),
      pinyinOrder: idsByPinyin.indexOf(id),
      simplifiedStrokeCount: countStrokes(entry, 'hanzi'),
      traditionalStrokeCount: countStrokes(entry, 'traditional'),
      element: entry.element,
      isCompound: hanzi.length > 1,
      hasHomograph: entries.some((other) => other.id !== id && other.hanzi === hanzi),
      classicIndex: classicIds.includes(id) ? classicIds.indexOf(id) + 1 : null,
      popRank,
      popBand: getPopulationBand(rankedEntry.popRank),
      popCount: entry.population?.count ?? null,
      topProvince: popRank === null ? null : (entry.population?.topProvince ?? null),
      countedWithId: entry.countedWithId ?? null,
      originTag: entry.originTag,
      otherOriginTags: entry.otherOriginTags,
      englishMeaning: entry.englishMeaning,
    };
  });
}
