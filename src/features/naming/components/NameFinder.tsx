import { useDeferredValue, useReducer, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Surname } from '@/catalog/types';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { useSheetSelection } from '@/design-system/hooks/useSheetSelection';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { WIDE_COLUMN_WIDTH } from '@/design-system/tokens/layout';

import { CandidateList } from './CandidateList';
import { CriteriaForm } from './CriteriaForm';
import { NameShareSheet } from './NameShareSheet';
import { SurnameBanner } from './SurnameBanner';
import { DEFAULT_CRITERIA, type NameCriteria } from '../domain/criteria';
import type { FullName, NameList } from '../domain/types';
import { CriteriaContext } from '../hooks/useCriteria';

interface NameFinderProps {
  list: NameList;
  surname: Surname;
  onChangeSurname: () => void;
}

function mergeCriteria(criteria: NameCriteria, changes: Partial<NameCriteria>): NameCriteria {
  return { ...criteria, ...changes };
}

/** The form and its candidates: one scrolling column, or two panes in a wide window. */
export function NameFinder({ list, surname, onChangeSurname }: NameFinderProps): ReactElement {
  const { isWide } = useWindowLayout();
  const [criteria, changeCriteria] = useReducer(mergeCriteria, DEFAULT_CRITERIA);
  const { selection: sharedName, isOpen, openSheet, closeSheet } = useSheetSelection<FullName>();
  // The names are ranked and rendered after the frame that shows the form or a change to it.
  const deferredSurname = useDeferredValue(surname);
  const deferredCriteria = useDeferredValue<NameCriteria | null>(criteria, null);

  const form = (
    <View className="gap-2">
      <SurnameBanner surname={surname} onPress={onChangeSurname} />
      <CriteriaForm surname={surname} isCollapsible={!isWide} onChange={changeCriteria} />
    </View>
  );

  return (
    <CriteriaContext value={criteria}>
      <View className="w-full flex-1 flex-row self-center" style={{ maxWidth: WIDE_COLUMN_WIDTH }}>
        {isWide && (
          <View className="w-[42%] max-w-[400px] border-r border-outline">
            <ScrollContent automaticallyAdjustKeyboardInsets>{form}</ScrollContent>
          </View>
        )}
        <CandidateList
          list={list}
          surname={deferredSurname}
          criteria={deferredCriteria}
          header={isWide ? undefined : form}
          onChangeCriteria={changeCriteria}
          onShare={openSheet}
        />
      </View>
      {sharedName && <NameShareSheet name={sharedName} isOpen={isOpen} onClose={closeSheet} />}
    </CriteriaContext>
  );
}
