import type { ReactElement } from 'react';

import { Columns } from '@/design-system/components/Columns';
import { useIsCompact } from '@/design-system/hooks/useIsCompact';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';

import type { Surname } from '../types';
import { SurnameTile } from './SurnameTile';

interface SurnameTilesProps {
  surnames: readonly Surname[];
  onPress: (surname: Surname) => void;
}

/** A non-virtualised grid for a few dozen surnames. */
export function SurnameTiles({ surnames, onPress }: SurnameTilesProps): ReactElement {
  const phoneColumnCount = useIsCompact() ? 3 : 4;
  const columnCount = useWindowLayout().isWide ? 8 : phoneColumnCount;
  return (
    <Columns columnCount={columnCount}>
      {surnames.map((surname) => (
        <SurnameTile key={surname.id} surname={surname} onPress={onPress} />
      ))}
    </Columns>
  );
}
