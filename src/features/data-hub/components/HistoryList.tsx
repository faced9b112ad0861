import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SurnameRow } from '@/catalog/components/SurnameRow';
import { getSurname } from '@/catalog/surnames';
import { AppText } from '@/design-system/components/AppText';
import { Overline } from '@/design-system/components/Overline';
import { VirtualList } from '@/design-system/components/VirtualList';
import type { LocalDate } from '@/platform/localDate';
import { useToday } from '@/platform/useToday';
import { useOpenDetail } from '@/routes/useOpenDetail';

import { formatHistoryDate } from '../domain/formatHistoryDate';
import { formatTime } from '../domain/formatTime';
import type { HistoryDay, HistoryEntry } from '../domain/groupReadsByDay';

type HistoryRow =
  | { type: 'date'; key: string; date: LocalDate }
  | { type: 'entry'; key: string; entry: HistoryEntry; isFirst: boolean; isLast: boolean };

function listRows({ date, entries }: HistoryDay): HistoryRow[] {
  const entryRows = entries.map((entry, index): HistoryRow => ({
    type: 'entry',
    key: `${date}:${entry.surnameId}`,
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
  return [{ type: 'date', key: date, date }, ...entryRows];
}

export function HistoryList({ days }: { days: readonly HistoryDay[] }): ReactElement {
  const { t, i18n } = useTranslation('dataHub');
  const today = useToday();
  const openDetail = useOpenDetail();
  const rows = useMemo(() => days.flatMap(listRows), [days]);

  function renderRow({ item: row, index }: { item: HistoryRow; index: number }): ReactElement {
    if (row.type === 'date') {
      return (
        <View className={index === 0 ? 'pb-2' : 'pb-2 pt-5'}>
          <Overline title={formatHistoryDate(i18n, row.date, today)} />
        </View>
      );
    }
    const { surnameId, lastReadAt, readCount } = row.entry;
    const time = formatTime(lastReadAt, i18n.language);
    const description =
      readCount === 1 ? time : `${time} · ${t('history.readCount', { count: readCount })}`;
    return (
      <SurnameRow
        surname={getSurname(surnameId)}
        isFirst={row.isFirst}
        isLast={row.isLast}
        accessibilityHint={description}
        onPress={openDetail}
      >
        <AppText variant="label" color="foregroundMuted">
          {description}
        </AppText>
      </SurnameRow>
    );
  }

  return (
    <VirtualList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
    />
  );
}
