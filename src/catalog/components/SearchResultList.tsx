import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/design-system/components/Chip';
import { Overline } from '@/design-system/components/Overline';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { StateMessage } from '@/design-system/components/StateMessage';
import { VirtualList } from '@/design-system/components/VirtualList';
import { useAnnouncement } from '@/design-system/hooks/useAnnouncement';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { listResultRows, type ResultRow } from '../search/listResultRows';
import { searchSurnames } from '../search/searchSurnames';
import type { SearchIndex } from '../search/searchTypes';
import { getTitle } from '../surnameText';
import type { Surname } from '../types';
import { SearchResultRow } from './SearchResultRow';

/** About one row, because a keystroke also renders each row outside the viewport. */
const DRAW_DISTANCE = 80;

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

export function SearchResultList({
  index,
  query,
  onPress,
  spellingHelp,
  emptyAction,
}: SearchResultListProps): ReactElement {
  const { t, i18n } = useTranslation(['search', 'catalog']);
  const preferences = useReadingPreferences();
  const results = searchSurnames(index, query);
  const rows = listResultRows(i18n, results, query.trim());
  const { exactMatches, prefixMatches, compoundSuggestions } = results;
  const count = exactMatches.length + prefixMatches.length + compoundSuggestions.length;
  const listRef = useRef<FlashListRef<ResultRow>>(null);

  useEffect(() => listRef.current?.scrollToTop(), [query]);
  useAnnouncement(count > 0 ? t('catalog:surnameCount', { count }) : t('emptyTitle'));

  function renderRow({ item: row }: { item: ResultRow }): ReactElement {
    switch (row.type) {
      case 'heading':
        return (
          <View className={row.isFirst ? 'pb-2' : 'pb-2 pt-6'}>
            <Overline title={row.title} />
          </View>
        );
      case 'match':
        return (
          <SearchResultRow
            match={row.match}
            isCorrection={results.keySource === 'typo'}
            isFirst={row.isFirst}
            isLast={row.isLast}
            onPress={onPress}
          />
        );
      case 'compounds':
        return (
          <View className="-my-1 flex-row flex-wrap gap-x-2">
            {row.surnames.map((surname) => (
              <Chip
                key={surname.id}
                label={getTitle(surname, preferences)}
                face="serif"
                onPress={() => onPress(surname)}
              />
            ))}
          </View>
        );
      case 'spellingHelp':
        return <View className="pt-4">{spellingHelp}</View>;
    }
  }

  if (count === 0) {
    return (
      <ScrollContent>
        <StateMessage character="查" title={t('emptyTitle')} message={t('emptyMessage')}>
          {emptyAction}
        </StateMessage>
      </ScrollContent>
    );
  }
  return (
    <VirtualList
      ref={listRef}
      data={rows}
      drawDistance={DRAW_DISTANCE}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
    />
  );
}
