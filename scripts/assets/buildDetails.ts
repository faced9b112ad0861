import type { LocalizedText, Surname, SurnameDetail } from '@/catalog/types';
import { ERAS } from '@/catalog/vocabulary';

import { buildClanNames } from './buildClanNames';
import type { Localizer } from '../content/createLocalizer';
import type { AuthoredText } from '../content/entrySchema';
import type { Content } from '../content/loadContent';
import { convertToWadeGiles } from '../phonetics/convertToWadeGiles';

export function buildDetails(
  content: Content,
  surnames: readonly Surname[],
  localizer: Localizer,
): SurnameDetail[] {
  const clanNamesById = buildClanNames(content, surnames, localizer);
  return content.entries.map((entry) => {
    const localizeText = (text: AuthoredText): LocalizedText => localizer.localizeText(text, entry);
    return {
      id: entry.id,
      wadeGiles: convertToWadeGiles(entry.pinyin),
      spellings: entry.spellings,
      population: entry.population ?? null,
      trivia: localizeText(entry.trivia),
      origins: entry.origins.map(localizeText),
      clanNames: clanNamesById.get(entry.id) ?? [],
      migration: entry.migration.map(localizeText),
      figures: entry.figures
        .map(({ name, era, note }) => ({ name: localizeText(name), era, note: localizeText(note) }))
        .sort((first, second) => ERAS.indexOf(first.era) - ERAS.indexOf(second.era)),
      distribution: entry.distribution,
      couplets: entry.couplets.map((couplet) => ({
        ...couplet,
        firstLine: localizer.localizeChinese(couplet.firstLine, entry),
        secondLine: localizer.localizeChinese(couplet.secondLine, entry),
      })),
      culturalNote: localizeText(entry.culturalNote),
      sources: entry.sources,
    };
  });
}
