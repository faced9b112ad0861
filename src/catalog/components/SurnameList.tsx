import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { Columns } from '@/design-system/components/Columns';
import { Overline } from '@/design-system/components/Overline';
import { VirtualList } from '@/design-system/components/VirtualList';
import { useIsCompact } from '@/design-system/hooks/useIsCompact';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { useSetting } from '@/user-data/hooks';
import type { SurnameLayout } from '@/user-data/settings';

import { splitIntoChunks } from '../splitIntoChunks';
import type { Surname } from '../types';
import { SurnameCard } from './SurnameCard';
import { SurnameRow } from './SurnameRow';
import { SurnameTileRow } from './SurnameTileRow';

/** In more columns, a compound surname at a large text scale wraps. */
const COMPACT_MAX_COLUMN_COUNT = 3;
const LARGE_TILE_MIN_WIDTH = 120;

export interface SurnameSection {
  title?: string;
  surnames: readonly Surname[];
}

type ListRow =
  | { type: 'title'; title: string }
  | { type: 'surnames'; surnames: Surname[]; isFirst: boolean; isLast: boolean };

function splitIntoRows({ title, surnames }: SurnameSection, columnCount: number): ListRow[] {
  const rows = splitIntoChunks(surnames, columnCount).map((chunk, index, chunks): ListRow => ({
    type: 'surnames',
    surnames: chunk,
    isFirst: index === 0,
    isLast: index === chunks.length - 1,
  }));
  return title === undefined ? rows : [{ type: 'title', title }, ...rows];
}

function useColumnCount(layout: SurnameLayout): number {
  const { isTablet, isWide } = useWindowLayout();
  const gridColumnCount = Math.min(
    useSetting(isTablet ? 'tabletColumnCount' : 'phoneColumnCount'),
    useIsCompact() ? COMPACT_MAX_COLUMN_COUNT : Infinity,
  );
  return { grid: gridColumnCount, card: isWide ? 2 : 1, list: 1 }[layout];
}

interface SurnameListProps {
  sections: readonly SurnameSection[];
  layout: SurnameLayout;
  onPress: (surname: Surname) => void;
  /** The list starts scrolled to this surname. */
  initialSurnameId?: number;
  header?: ReactElement;
  /** Renders a button before each row of the `list` layout, in place of the row's summary. */
  renderRowButton?: (surname: Surname) => ReactElement;
}

export function SurnameList({
  sections,
  layout,
  onPress,
  initialSurnameId,
  header,
  renderRowButton,
}: SurnameListProps): ReactElement {
  const columnCount = useColumnCount(layout);
  const isLarge = useWindowLayout().width / columnCount >= LARGE_TILE_MIN_WIDTH;
  const rows = sections.flatMap((section) => splitIntoRows(section, columnCount));
  const initialIndex = rows.findIndex(
    (row) => row.type === 'surnames' && row.surnames.some(({ id }) => id === initialSurnameId),
  );
  const listRef = useRef<FlashListRef<ListRow>>(null);
  useScrollToTop(listRef);

  function renderRow({ item: row }: { item: ListRow }): ReactElement {
    if (row.type === 'title') {
      return (
        <View className={row === rows[0] ? 'py-2' : 'pb-2 pt-4'}>
          <Overline title={row.title} />
        </View>
      );
    }
    if (layout === 'grid') {
      return (
        <SurnameTileRow
          surnames={row.surnames}
          columnCount={columnCount}
          variant={isLarge ? 'large' : 'medium'}
          onPress={onPress}
        />
      );
    }
    if (layout === 'card') {
      return (
        <View className="pb-2">
          <Columns columnCount={columnCount}>
            {row.surnames.map((surname, index) => (
              <SurnameCard key={index} surname={surname} onPress={onPress} />
            ))}
          </Columns>
        </View>
      );
    }

    const surname = row.surnames[0]!;
    const rowProps = { surname, isFirst: row.isFirst, isLast: row.isLast, onPress };
    if (!renderRowButton) return <SurnameRow {...rowProps} />;
    return (
      <View className="flex-row items-center gap-1">
        {renderRowButton(surname)}
        <View className="flex-1">
          <SurnameRow {...rowProps}>{null}</SurnameRow>
        </View>
      </View>
    );
  }

  return (
    <VirtualList
      key={`${layout}-${columnCount}`}
      ref={listRef}
      isWide={layout !== 'list'}
      data={rows}
      renderItem={renderRow}
      getItemType={(row) => row.type}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      ListHeaderComponent={header}
    />
  );
}
