import type { Source } from '@/catalog/types';

import type { Localizer } from '../content/createLocalizer';
import type { Content } from '../content/loadContent';

/** Returns the sources by id, in descending order of the number of entries that cite them. */
export function buildSources(
  { entries, sources }: Content,
  { localizeText }: Localizer,
): Record<string, Source> {
  const sortedSources = Array.from(sources, ([id, source]) => ({
    ...source,
    id,
    citationCount: entries.filter((entry) => entry.sources.includes(id)).length,
  })).sort((first, second) => second.citationCount - first.citationCount);
  return Object.fromEntries(
    sortedSources.map(({ id, title, credit, licence }) => [
      id,
      { title: localizeText(title), credit: localizeText(credit), licence },
    ]),
  );
}
