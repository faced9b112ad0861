import type { i18n as I18n } from 'i18next';

import type { Surname } from '../types';
import type { SearchMatch, SearchResults } from './searchTypes';

export type ResultRow = { key: string } & (
  | { type: 'heading'; title: string; isFirst: boolean }
  | { type: 'match'; match: SearchMatch; isFirst: boolean; isLast: boolean }
  | { type: 'compounds'; surnames: Surname[] }
  | { type: 'spellingHelp' }
);

function listMatchRows(matches: readonly SearchMatch[]): ResultRow[] {
  return matches.map((match, index) => ({
    type: 'match',
    // A surname that stays in the results keeps its row, and with it its rendered glyph.
    key: String(match.surname.id),
    match,
    isFirst: index === 0,
    isLast: index === matches.length - 1,
  }));
}

export function listResultRows(
  { t }: I18n,
  { keySource, exactMatches, prefixMatches, compoundSuggestions }: SearchResults,
  query: string,
): ResultRow[] {
  const rows: ResultRow[] = [];

  function addSection(key: string, title: string, sectionRows: ResultRow[]): void {
    rows.push({ type: 'heading', key, title, isFirst: rows.length === 0 }, ...sectionRows);
  }

  if (exactMatches.length > 0) {
    const title = t(`search:heading.${keySource}`, { count: exactMatches.length, query });
    addSection('exactHeading', title, listMatchRows(exactMatches));
  }
  if (compoundSuggestions.length > 0) {
    addSection('compoundHeading', t('search:heading.compounds'), [
      { type: 'compounds', key: 'compounds', surnames: compoundSuggestions },
    ]);
  }
  if (exactMatches.length > 1 && exactMatches[0]?.term.kind === 'spelling')
    rows.push({ type: 'spellingHelp', key: 'spellingHelp' });
  if (prefixMatches.length > 0)
    addSection(
      'prefixHeading',
      t('search:heading.prefix', { query }),
      listMatchRows(prefixMatches),
    );
  return rows;
}
