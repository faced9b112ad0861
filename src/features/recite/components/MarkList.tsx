import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/design-system/components/Button';
import { RowGroup } from '@/design-system/components/RowGroup';
import { StateMessage } from '@/design-system/components/StateMessage';
import { useUserData } from '@/user-data/hooks';

import type { ReciteController } from '../createReciteController';
import { MarkRow } from './MarkRow';
import { countVisibleCharacters } from '../domain/lines';
import { findAdjacentMark, listMarkedLineNumbers } from '../domain/marks';
import { useToggleMark } from '../hooks/useToggleMark';

interface MarkListProps {
  controller: ReciteController;
  onSelect: () => void;
}

export function MarkList({ controller, onSelect }: MarkListProps): ReactElement {
  const { t } = useTranslation('recite', { keyPrefix: 'marks' });
  const state = useStore(controller.store);
  const markedLineNumbers = listMarkedLineNumbers(useUserData(({ marks }) => marks));
  const toggleMark = useToggleMark();

  function selectLine(lineNumber: number): void {
    controller.seekToLine(lineNumber);
    onSelect();
  }

  if (markedLineNumbers.length === 0) {
    return (
      <StateMessage character="朱" title={t('emptyTitle')} message={t('emptyMessage')}>
        <Button
          label={t('toggle', { lineNumber: state.lineNumber })}
          onPress={() => toggleMark(state.lineNumber)}
        />
      </StateMessage>
    );
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {(['previous', 'next'] as const).map((direction) => (
          <Button
            key={direction}
            variant="secondary"
            icon={direction === 'next' ? 'arrow-down' : 'arrow-up'}
            label={t(direction)}
            onPress={() =>
              selectLine(findAdjacentMark(markedLineNumbers, state.lineNumber, direction))
            }
            className="grow"
          />
        ))}
      </View>
      <RowGroup>
        {markedLineNumbers.map((lineNumber) => (
          <MarkRow
            key={lineNumber}
            lineNumber={lineNumber}
            visibleCount={countVisibleCharacters(lineNumber, state)}
            onPress={selectLine}
          />
        ))}
      </RowGroup>
    </>
  );
}
