import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Overline } from '@/design-system/components/Overline';
import { VirtualList } from '@/design-system/components/VirtualList';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { useSetting } from '@/user-data/hooks';
import type { SurnameLayout } from '@/user-data/settings';

import type { Surname } from '../types';
import { SurnameCard } from './SurnameCard';
import { SurnameRow } from './SurnameRow';
import { SurnameTile } from './SurnameTile';

export interface SurnameSection {
  title?: string;
  surnames: readonly Surname[];
}

type ListRow =
  | { type: 'title'; key: string; title: string }
  | { type: 'surnames'; key: string; surnames: Surname[]; isFirst: boolean; isLast: boolean };

function splitIntoRows({ title, surnames }: SurnameSection, columnCount: number): ListRow[] {
  const rows: ListRow[] = title === undefined ? [] : [{ type: 'title', key: title, title }];
  for (let start = 0; start < surnames.length; start += columnCount) {
    const rowSurnames = surnames.slice(start, start + columnCount);
    rows.push({
      type: 'surnames',
      key: `surname-${rowSurnames[0]?.id}`,
      surnames: rowSurnames,
      isFirst: start === 0,
      isLast: start + columnCount >= surnames.length,
    });
  }
  return rows;
}

function useColumnCount(layout: SurnameLayout): number {
  const { isTablet, isWide } = useWindowLayout();
  const gridColumnCount = useSetting(isTablet ? 'tabletColumnCount' : 'phoneColumnCount');
  return { grid: gridColumnCount, card: isWide ? 2 : 1, list: 1 }[layout];
}

interface SurnameListProps {
  /** Memoise this value: a new array rebuilds each row. */
  sections: readonly SurnameSection[];
  layout: SurnameLayout;
  onPress: (surname: Surname) => void;
  /** The list starts scrolled to this surname. */
  initialSurnameId?: number;
  header?: ReactElement;
}

export function SurnameList({
  sections,
  layout,
  onPress,
  initialSurnameId,
  header,
}: SurnameListProps): ReactElement {
  const columnCount = useColumnCount(layout);
  const rows = useMemo(
    () => sections.flatMap((section) => splitIntoRows(section, columnCount)),
    [sections, columnCount],
  );
  const initialIndex = rows.findIndex(
    (row) => row.type === 'surnames' && row.surnames.some(({ id }) => id === initialSurnameId),
  );
  const Cell = layout === 'card' ? SurnameCard : SurnameTile;

  function renderRow({ item: row }: { item: ListRow }): ReactElement {
    if (row.type === 'title') {
      return (
        <View className="pb-2 pt-4">
          <Overline title={row.title} />
        </View>
      );
    }
    if (layout === 'list') {
      return (
        <SurnameRow
          surname={row.surnames[0]!}
          isFirst={row.isFirst}
          isLast={row.isLast}
          onPress={onPress}
        />
      );
    }
    return (
      <View className="min-h-[92px] flex-row gap-2 pb-2">
        {Array.from({ length: columnCount }, (_, index) => (
          <View key={index} className="flex-1">
            {row.surnames[index] && <Cell surname={row.surnames[index]} onPress={onPress} />}
          </View>
        ))}
      </View>
    );
  }

  return (
    <VirtualList
      key={`${layout}-${columnCount}`}
      isWide={layout !== 'list'}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      ListHeaderComponent={header}
    />
  );
}
