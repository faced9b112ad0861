import { clsx } from 'clsx';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { getSurname } from '@/catalog/surnames';
import { VirtualList } from '@/design-system/components/VirtualList';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { useUserData } from '@/user-data/hooks';
import { getRecordKey, type Records } from '@/user-data/records';

import { NameShareSheet } from './NameShareSheet';
import { SuggestionCard } from './SuggestionCard';
import { UnlistedNameCard } from './UnlistedNameCard';
import type { FullName, NameList } from '../domain/types';

/** The shortlisted names of all surnames, newest first. */
export function ShortlistCards({ list }: { list: NameList }): ReactElement {
  const { isWide } = useWindowLayout();
  const [sharedName, setSharedName] = useState<FullName | null>(null);
  const shortlist = useUserData((data) => data.shortlist);
  const records = useMemo(
    () => [...shortlist.values()].sort((first, second) => second.addedAt - first.addedAt),
    [shortlist],
  );

  function renderCard(record: Records['shortlist']): ReactElement {
    const surname = getSurname(record.surnameId);
    const givenName = list.names.get(record.givenName);
    return givenName ? (
      <SuggestionCard name={{ surname, givenName }} onShare={setSharedName} />
    ) : (
      <UnlistedNameCard surname={surname} givenName={record.givenName} />
    );
  }

  return (
    <>
      <VirtualList
        isWide={isWide}
        numColumns={isWide ? 2 : 1}
        data={records}
        keyExtractor={(record) => getRecordKey('shortlist', record)}
        renderItem={({ item }) => (
          <View className={clsx('grow pb-3', isWide && 'px-1.5')}>{renderCard(item)}</View>
        )}
      />
      <NameShareSheet name={sharedName} onClose={() => setSharedName(null)} />
    </>
  );
}
