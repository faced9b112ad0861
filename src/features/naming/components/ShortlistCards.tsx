import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getSurname } from '@/catalog/surnames';
import { VirtualList } from '@/design-system/components/VirtualList';
import { useSheetSelection } from '@/design-system/hooks/useSheetSelection';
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
  const { selection: sharedName, isOpen, openSheet, closeSheet } = useSheetSelection<FullName>();
  const shortlist = useUserData((data) => data.shortlist);
  const records = [...shortlist.values()].sort((first, second) => second.addedAt - first.addedAt);

  function renderRecord({ item: record }: { item: Records['shortlist'] }): ReactElement {
    const surname = getSurname(record.surnameId);
    const givenName = list.names.get(record.givenName);
    return (
      <View className={clsx('pb-3', isWide && 'px-1.5')}>
        {givenName ? (
          <SuggestionCard name={{ surname, givenName }} onShare={openSheet} />
        ) : (
          <UnlistedNameCard list={list} surname={surname} givenName={record.givenName} />
        )}
      </View>
    );
  }

  return (
    <>
      <VirtualList
        isWide={isWide}
        masonry
        numColumns={isWide ? 2 : 1}
        data={records}
        keyExtractor={(record) => getRecordKey('shortlist', record)}
        renderItem={renderRecord}
      />
      {sharedName && <NameShareSheet name={sharedName} isOpen={isOpen} onClose={closeSheet} />}
    </>
  );
}
