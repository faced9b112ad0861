import type { i18n as I18n } from 'i18next';

import { getLocalizedText } from '@/catalog/localizedText';
import { formatProperNoun } from '@/catalog/pinyin';
import { getSource } from '@/catalog/sources';
import { getSurname } from '@/catalog/surnames';
import type {
  ClanName,
  Couplet,
  Distribution,
  LocalizedText,
  Surname,
  SurnameDetail,
} from '@/catalog/types';
import { selectScript, type UiLanguage } from '@/i18n/languages';
import { getContentLanguage, type ContentLanguage } from '@/user-data/readingPreferences';
import type { ReadingMode } from '@/user-data/settings';

import { formatDistribution, formatPopulationNote, type Population } from './formatDistribution';
import { listSections, type SectionName } from './sections';

/* Each part of an entry as a paragraph in all languages, for Speak, Copy and Translate. */

export interface Paragraph {
  text: LocalizedText;
  section?: SectionName;
}

/** Returns the language that comes first on the page in `mode`. */
export function getFirstLanguage(mode: ReadingMode): ContentLanguage {
  return mode === 'en' ? 'en' : 'zh';
}

export function localizeMessage(formatMessage: (lng: UiLanguage) => string): LocalizedText {
  return {
    hans: formatMessage('zh-Hans'),
    hant: formatMessage('zh-Hant'),
    en: formatMessage('en'),
  };
}

export function createTitleText({
  hanzi,
  traditional,
  pinyin,
  englishMeaning,
}: Surname): LocalizedText {
  const gloss = [formatProperNoun(pinyin), englishMeaning].filter(Boolean).join(': ');
  return {
    hans: hanzi,
    hant: traditional,
    en: `${hanzi} ${gloss}`,
    enHant: `${traditional} ${gloss}`,
  };
}

/** Joins the name and the note of a figure or a clan name. */
export function createNamedText({ name, note }: Pick<ClanName, 'name' | 'note'>): LocalizedText {
  if (!note) return name;
  return {
    hans: `${name.hans}：${note.hans}`,
    hant: `${name.hant}：${note.hant}`,
    en: `${name.en}: ${note.en}`,
    enHant: `${name.en}: ${getLocalizedText(note, 'en', 'traditional')}`,
  };
}

export function createCoupletText({ firstLine, secondLine, en }: Couplet): LocalizedText {
  return {
    hans: `${firstLine.hans}；${secondLine.hans}。`,
    hant: `${firstLine.hant}；${secondLine.hant}。`,
    en,
  };
}

export function createSectionText({ t }: I18n, name: SectionName): LocalizedText {
  return localizeMessage((lng) => t(`detail:section.${name}`, { lng }));
}

export function createDistributionText(i18n: I18n, distribution: Distribution): LocalizedText {
  return localizeMessage((lng) => formatDistribution(i18n, distribution, lng));
}

export function createPopulationText(i18n: I18n, population: Population): LocalizedText {
  return localizeMessage((lng) => formatPopulationNote(i18n, population, lng));
}

export function formatSource({ t }: I18n, sourceId: string, lng: UiLanguage): string {
  const { title, credit } = getSource(sourceId);
  const getText = (text: LocalizedText): string =>
    getLocalizedText(text, getContentLanguage(lng), selectScript(lng, 'simplified'));
  return t('detail:sourceCitation', { lng, title: getText(title), credit: getText(credit) });
}

/** Returns the paragraphs that Listen reads, in page order. It omits the sources and earlier maps. */
export function listParagraphs(i18n: I18n, detail: SurnameDetail): Paragraph[] {
  const sectionTexts: Record<Exclude<SectionName, 'sources'>, LocalizedText[]> = {
    origins: [...detail.origins, detail.trivia],
    clanNames: detail.clanNames.map(createNamedText),
    migration: detail.migration,
    figures: detail.figures.map(createNamedText),
    distribution: [
      ...detail.distribution.slice(-1).map((latest) => createDistributionText(i18n, latest)),
      ...(detail.population ? [createPopulationText(i18n, detail.population)] : []),
    ],
    couplets: [...detail.couplets.map(createCoupletText), detail.culturalNote],
  };
  const sectionParagraphs = listSections(detail)
    .filter((section) => section !== 'sources')
    .flatMap((section) =>
      [createSectionText(i18n, section), ...sectionTexts[section]].map((text) => ({
        text,
        section,
      })),
    );
  return [{ text: createTitleText(getSurname(detail.id)) }, ...sectionParagraphs];
}
