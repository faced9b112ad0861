import type { i18n as I18n, TFunction } from 'i18next';

import { getChineseText, getLocalizedText } from '@/catalog/localizedText';
import { getCharacters, getNameReading, getStrokeCount } from '@/catalog/surnameText';
import type { Surname, SurnameDetail } from '@/catalog/types';
import {
  getMessageLanguage,
  type ContentLanguage,
  type ReadingPreferences,
} from '@/user-data/readingPreferences';

import { listKnownSpellings } from './familySpelling';

/** The number of characters that fit one row of a caption. */
const MAX_SPELLINGS_LENGTH = 40;
const SPELLING_SEPARATOR = ' · ';
const MAX_COUPLET_TRANSLATION_LENGTH = 150;
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;
const NAMESPACES = ['shareCard', 'catalog'] as const;

export interface CardGlyph {
  character: string;
  /** SVG outlines in stroke order; empty for a character without stroke data. */
  strokes: readonly string[];
}

export interface CardLine {
  language: ContentLanguage;
  text: string;
}

export interface CardTitle {
  text: string;
  /** The reading, when `text` is the family's spelling. */
  annotation: string | null;
  /** True for typed text that the bundled font subsets may not cover. */
  needsSystemFont: boolean;
}

/** The text of all styles. Each `CardLine[]` has one line for each language of the reading mode. */
export interface CardContent {
  glyphs: readonly CardGlyph[];
  title: CardTitle;
  /** The first hall name, or 陈氏 for an entry without one. */
  plaque: string;
  bookTitle: string;
  couplet: { firstLine: string; secondLine: string; notes: CardLine[] };
  trivia: CardLine[];
  strokeCount: CardLine[];
  origin: CardLine[];
  /** This and the following facts are `null` when the entry lacks them. */
  commandery: CardLine[] | null;
  spellings: CardLine[] | null;
  classicIndex: CardLine[] | null;
  populationRank: CardLine[] | null;
}

interface CardSource {
  i18n: I18n;
  surname: Surname;
  detail: SurnameDetail;
  glyphs: readonly CardGlyph[];
  preferences: ReadingPreferences;
  /** Empty when the user has not set one. */
  familySpelling: string;
}

function getTranslator(
  { i18n, preferences }: CardSource,
  language: ContentLanguage,
): TFunction<typeof NAMESPACES> {
  return i18n.getFixedT(getMessageLanguage(language, preferences.script), NAMESPACES);
}

function formatLines(
  source: CardSource,
  formatText: (t: TFunction<typeof NAMESPACES>, language: ContentLanguage) => string,
): CardLine[] {
  const { mode } = source.preferences;
  const languages: ContentLanguage[] = mode === 'bilingual' ? ['zh', 'en'] : [mode];
  return languages.map((language) => ({
    language,
    text: formatText(getTranslator(source, language), language),
  }));
}

function formatClanTitle({ surname, preferences }: CardSource): string {
  return `${getCharacters(surname, preferences.script)}氏`;
}

function createTitle(source: CardSource): CardTitle {
  const { surname, detail, preferences, familySpelling } = source;
  const reading = getNameReading(surname, preferences);
  if (familySpelling === '' || familySpelling === reading) {
    return { text: reading ?? formatClanTitle(source), annotation: null, needsSystemFont: false };
  }
  const isCoveredByFont =
    PRINTABLE_ASCII_PATTERN.test(familySpelling) ||
    listKnownSpellings(surname, detail).includes(familySpelling);
  return { text: familySpelling, annotation: reading, needsSystemFont: !isCoveredByFont };
}

function createCouplet(source: CardSource): CardContent['couplet'] {
  const { mode, script, primaryLanguage } = source.preferences;
  // Content validation requires at least one couplet in each entry.
  const { firstLine, secondLine, en, provenance } = source.detail.couplets[0]!;
  const notes: CardLine[] = [];
  if (mode !== 'zh' && en.length <= MAX_COUPLET_TRANSLATION_LENGTH) {
    notes.push({ language: 'en', text: en });
  }
  if (provenance !== 'traditional') {
    const t = getTranslator(source, primaryLanguage);
    notes.push({ language: primaryLanguage, text: t(`card.couplet.${provenance}`) });
  }
  // A hanging couplet has no punctuation.
  return {
    firstLine: getChineseText(firstLine, script).replace(/，/g, ''),
    secondLine: getChineseText(secondLine, script).replace(/，/g, ''),
    notes,
  };
}

function formatSpellings({ detail, familySpelling }: CardSource): CardLine[] | null {
  const spellings = detail.spellings
    .map((spelling) => spelling.text)
    .filter((spelling) => spelling !== familySpelling);
  while (spellings.join(SPELLING_SEPARATOR).length > MAX_SPELLINGS_LENGTH) spellings.pop();
  return spellings.length === 0
    ? null
    : [{ language: 'en', text: spellings.join(SPELLING_SEPARATOR) }];
}

export function createCardContent(source: CardSource): CardContent {
  const { surname, detail, glyphs, preferences } = source;
  const { classicIndex, popRank } = surname;
  const { script } = preferences;
  const hall = detail.clanNames.find(({ kind }) => kind === 'hall');
  const commandery = detail.clanNames.find(({ kind }) => kind === 'commandery');
  const rankYear = detail.population?.year;

  return {
    glyphs,
    title: createTitle(source),
    plaque: hall ? getChineseText(hall.name, script) : formatClanTitle(source),
    bookTitle: `${formatClanTitle(source)}源流`,
    couplet: createCouplet(source),
    trivia: formatLines(source, (_, language) => getLocalizedText(detail.trivia, language, script)),
    strokeCount: formatLines(source, (t) =>
      t('card.strokeCount', { count: getStrokeCount(surname, script) }),
    ),
    origin: formatLines(source, (t) => t(`card.origin.${surname.originTag}`)),
    commandery: commandery
      ? formatLines(source, (t, language) =>
          t('card.commandery', { name: getLocalizedText(commandery.name, language, script) }),
        )
      : null,
    spellings: formatSpellings(source),
    classicIndex: classicIndex
      ? formatLines(source, (t) => t('card.classicIndex', { index: classicIndex }))
      : null,
    populationRank:
      popRank && rankYear
        ? formatLines(source, (t) =>
            t('card.populationRank', {
              count: popRank,
              position: t('catalog:position', { count: popRank, ordinal: true }),
              year: rankYear,
            }),
          )
        : null,
  };
}
