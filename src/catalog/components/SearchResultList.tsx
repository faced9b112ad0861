import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/design-system/components/Chip';
import { Overline } from '@/design-system/components/Overline';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { StateMessage } from '@/design-system/components/StateMessage';
import { VirtualList } from '@/design-system/components/VirtualList';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { searchSurnames } from '../search/searchSurnames';
import type { SearchIndex, SearchMatch, SearchResults } from '../search/searchTypes';
import { getCharacters } from '../surnameText';
import type { Surname } from '../types';
import { SearchResultRow } from './SearchResultRow';

type ResultRow =
  | { type: 'exactHeading' | 'prefixHeading' | 'compounds' | 'spellingHelp' }
  | { type: 'match'; match: SearchMatch; isFirst: boolean; isLast: boolean };

function listMatchRows(
  headingType: 'exactHeading' | 'prefixHeading',
  matches: readonly SearchMatch[],
): ResultRow[] {
  const matchRows = matches.map((match, index): ResultRow => ({
    type: 'match',
    match,
    isFirst: index === 0,
    isLast: index === matches.length - 1,
  }));
  return matches.length === 0 ? [] : [{ type: headingType }, ...matchRows];
}

function listRows({
  exactMatches,
  prefixMatches,
  compoundSuggestions,
}: SearchResults): ResultRow[] {
  const rows = listMatchRows('exactHeading', exactMatches);
  if (compoundSuggestions.length > 0) rows.push({ type: 'compounds' });
  if (exactMatches.length > 1 && exactMatches[0]?.term.kind === 'spelling')
    rows.push({ type: 'spellingHelp' });
  return rows.concat(listMatchRows('prefixHeading', prefixMatches));
}

export interface SearchResultListProps {
  index: SearchIndex;
  query: string;
  /** `spelling` is defined when the query is a regional spelling of `surname`. */
  onPress: (surname: Surname, spelling?: string) => void;
  /** Rendered after the exact matches when several surnames share a spelling. */
  spellingHelp: ReactNode;
  /** The next step that an empty result offers. */
  emptyAction?: ReactNode;
}

export const SearchResultList = memo(function SearchResultList({
  index,
  query,
  onPress,
  spellingHelp,
  emptyAction,
}: SearchResultListProps): ReactElement {
  const { t } = useTranslation('search');
  const { script } = useReadingPreferences();
  const results = useMemo(() => searchSurnames(index, query), [index, query]);
  const rows = useMemo(() => listRows(results), [results]);
  const listRef = useRef<FlashListRef<ResultRow>>(null);

  useEffect(() => listRef.current?.scrollToTop(), [query]);

  function renderRow({
    item: row,
    index: rowIndex,
  }: {
    item: ResultRow;
    index: number;
  }): ReactElement {
    const headingClassName = rowIndex === 0 ? 'pb-2' : 'pb-2 pt-6';
    switch (row.type) {
      case 'match':
        return (
          <SearchResultRow
            match={row.match}
            searchKey={results.key}
            isFirst={row.isFirst}
            isLast={row.isLast}
            onPress={onPress}
          />
        );
      case 'exactHeading':
        return (
          <View className={headingClassName}>
            <Overline
              title={t('exactCount', { count: results.exactMatches.length, query: query.trim() })}
            />
          </View>
        );
      case 'prefixHeading':
        return (
          <View className={headingClassName}>
            <Overline title={t('prefixHeading', { query: query.trim() })} />
          </View>
        );
      case 'compounds':
        return (
          <View className={headingClassName}>
            <Overline title={t('compoundHeading')} />
            <View className="flex-row flex-wrap gap-x-2 pt-1">
              {results.compoundSuggestions.map((surname) => (
                <Chip
                  key={surname.id}
                  label={getCharacters(surname, script)}
                  face="serif"
                  onPress={() => onPress(surname)}
                />
              ))}
            </View>
          </View>
        );
      case 'spellingHelp':
        return <View className="pt-4">{spellingHelp}</View>;
    }
  }

  if (rows.length === 0) {
    return (
      <ScrollContent>
        <StateMessage character="查" title={t('emptyTitle')} message={t('emptyMessage')}>
          {emptyAction}
        </StateMessage>
      </ScrollContent>
    );
  }
  return (
    <VirtualList ref={listRef} data={rows} renderItem={renderRow} getItemType={(row) => row.type} />
  );
});
