import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Overline } from '@/design-system/components/Overline';
import { VirtualList } from '@/design-system/components/VirtualList';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import type { LocalDate } from '@/platform/localDate';
import { useToday } from '@/platform/useToday';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { HistoryEntryRow } from './HistoryEntryRow';
import { formatHistoryDate } from '../domain/formatHistoryDate';
import type { HistoryDay, HistoryEntry } from '../domain/groupReadsByDay';

const GRID_COLUMN_COUNTS = { portrait: 2, landscape: 3 };

type HistoryItem =
  | { type: 'date'; key: string; date: LocalDate }
  | { type: 'entry'; key: string; entry: HistoryEntry; isFirst: boolean; isLast: boolean };

function listItems({ date, entries }: HistoryDay): HistoryItem[] {
  const entryItems = entries.map((entry, index): HistoryItem => ({
    type: 'entry',
    key: `${date}:${entry.surnameId}`,
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
  return [{ type: 'date', key: date, date }, ...entryItems];
}

/** The entries of a day are one card on a phone, and a grid of cards in a wide window. */
export function HistoryList({ days }: { days: readonly HistoryDay[] }): ReactElement {
  const { t } = useTranslation('dataHub');
  const { uiLanguage } = useReadingPreferences();
  const { isWide, isLandscape } = useWindowLayout();
  const today = useToday();
  const columnCount = isWide ? GRID_COLUMN_COUNTS[isLandscape ? 'landscape' : 'portrait'] : 1;

  function renderItem({ item, index }: { item: HistoryItem; index: number }): ReactElement {
    if (item.type === 'date') {
      return (
        <View className={index === 0 ? 'pb-2' : 'pb-2 pt-5'}>
          <Overline title={formatHistoryDate(t, uiLanguage, item.date, today)} />
        </View>
      );
    }
    return isWide ? (
      <View className="p-1">
        <HistoryEntryRow {...item.entry} isFirst isLast />
      </View>
    ) : (
      <HistoryEntryRow {...item.entry} isFirst={item.isFirst} isLast={item.isLast} />
    );
  }

  return (
    <VirtualList
      key={columnCount}
      isWide={isWide}
      numColumns={columnCount}
      data={days.flatMap(listItems)}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      overrideItemLayout={(layout, { type }) => {
        layout.span = type === 'date' ? columnCount : 1;
      }}
    />
  );
}
