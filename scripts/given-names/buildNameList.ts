import type { Surname } from '@/catalog/types';
import type {
  Citation,
  NameCharacter,
  NameListData,
  SyllableSound,
} from '@/features/naming/domain/types';

import { buildTraditionalCodePoints } from './buildTraditionalCodePoints';
import { getHomophoneKey } from './getHomophoneKey';
import type { NameContent } from './loadNameContent';
import { validateNameContent } from './validateNameContent';
import { createLocalizer, type Localizer } from '../content/createLocalizer';
import { ContentError } from '../content/loadContent';
import { convertToZhuyin } from '../phonetics/convertToZhuyin';
import { parseSyllable } from '../phonetics/parseSyllable';

function buildCharacters({ characters }: NameContent): Record<string, NameCharacter> {
  return Object.fromEntries(
    Object.entries(characters).map(([hans, { traditional, variants = '', pinyin, element }]) => [
      hans,
      {
        hans,
        hant: traditional ?? hans,
        variants: [...variants],
        pinyin,
        zhuyin: convertToZhuyin(pinyin),
        element,
      },
    ]),
  );
}

function buildCitations({ citations, sources }: NameContent, localizer: Localizer): Citation[] {
  return citations.map(({ source, title, line, en }) => ({
    line: localizer.localizeText({ zh: line, en }),
    source: localizer.localizeText({ zh: source, en: sources[source]!.en }),
    era: sources[source]!.era,
    title: localizer.localizeText({ zh: title, en: sources[source]!.titles[title]! }),
  }));
}

function buildSyllables(words: readonly { pinyin: string }[]): Record<string, SyllableSound> {
  return Object.fromEntries(
    words
      .flatMap(({ pinyin }) => pinyin.split(' '))
      .map((syllable) => [
        syllable,
        { ...parseSyllable(syllable), homophoneKey: getHomophoneKey(syllable) },
      ]),
  );
}

function buildExcludedPrefixes({ exclusions }: NameContent): string[] {
  const negatedQualities = Object.values(exclusions.negations).flatMap((negation) =>
    Object.values(exclusions.qualities).map((quality) => `${negation} ${quality}`),
  );
  return [
    ...new Set([...Object.values(exclusions.homophones), ...negatedQualities].map(getHomophoneKey)),
  ];
}

function buildExcludedFullNames({ exclusions, names, characters }: NameContent): string[] {
  const negatedNames = names
    .filter(({ name }) => name.length === 2 && name[1]! in exclusions.qualities)
    .map(({ name }) => [...name].map((character) => characters[character]!.pinyin).join(' '))
    .flatMap((sound) =>
      Object.values(exclusions.negations).map((negation) => `${negation} ${sound}`),
    );
  const words = Object.values({ ...exclusions.everydayWords, ...exclusions.namesakes });
  return [...new Set([...words, ...negatedNames].map(getHomophoneKey))];
}

/** Throws a `ContentError` when `content` is invalid. */
export function buildNameList(content: NameContent, surnames: readonly Surname[]): NameListData {
  const localizer = createLocalizer({
    entries: [],
    traditionalOverrides: content.traditionalOverrides,
  });
  const issues = validateNameContent(content, localizer);
  if (issues.length > 0) throw new ContentError(issues);

  const citationIndexByName = new Map(
    content.citations.flatMap(({ names }, index) => names.map((name) => [name, index])),
  );
  return {
    names: content.names.map(({ name, gender, zh, en }) => [
      name,
      gender,
      localizer.localizeText({ zh, en }),
      citationIndexByName.get(name) ?? null,
    ]),
    characters: buildCharacters(content),
    citations: buildCitations(content, localizer),
    syllables: buildSyllables([...surnames, ...Object.values(content.characters)]),
    excludedPrefixes: buildExcludedPrefixes(content),
    excludedFullNames: buildExcludedFullNames(content),
    excludedHanzi: content.exclusions.exactNames,
    traditionalCodePoints: buildTraditionalCodePoints(content, localizer),
  };
}
