import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Surname } from '@/catalog/types';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { WIDE_COLUMN_WIDTH } from '@/design-system/tokens/layout';

import { CandidateList } from './CandidateList';
import { CriteriaForm } from './CriteriaForm';
import type { CriteriaProps } from './criteriaProps';
import { NameShareSheet } from './NameShareSheet';
import { SurnameBanner } from './SurnameBanner';
import { DEFAULT_CRITERIA } from '../domain/criteria';
import type { FullName, NameList } from '../domain/types';

interface NameFinderProps {
  list: NameList;
  surname: Surname;
  onChangeSurname: () => void;
}

/** The form and its candidates: one scrolling column, or two panes in a wide window. */
export function NameFinder({ list, surname, onChangeSurname }: NameFinderProps): ReactElement {
  const { isWide } = useWindowLayout();
  const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);
  const [sharedName, setSharedName] = useState<FullName | null>(null);
  const criteriaProps: CriteriaProps = {
    surname,
    criteria,
    onChange: (changes) => setCriteria((current) => ({ ...current, ...changes })),
  };

  const form = (
    <View className="gap-2">
      <SurnameBanner surname={surname} onPress={onChangeSurname} />
      <CriteriaForm {...criteriaProps} isCollapsible={!isWide} />
    </View>
  );

  return (
    <>
      <View className="w-full flex-1 flex-row self-center" style={{ maxWidth: WIDE_COLUMN_WIDTH }}>
        {isWide && (
          <View className="w-[42%] max-w-[400px] border-r border-outline">
            <ScrollContent automaticallyAdjustKeyboardInsets>{form}</ScrollContent>
          </View>
        )}
        <CandidateList
          {...criteriaProps}
          list={list}
          header={isWide ? undefined : form}
          onShare={setSharedName}
        />
      </View>
      <NameShareSheet name={sharedName} onClose={() => setSharedName(null)} />
    </>
  );
}
