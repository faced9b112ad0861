import { useMemo, type ReactElement } from 'react';

import { getStudyScope, listScopeSurnames } from '@/catalog/studyScope';
import type { ScreenProps } from '@/routes/params';
import { useUserData, useUserDataStore } from '@/user-data/hooks';
import { ROUND_LENGTH } from '@/user-data/records';

import { ActiveRound } from './components/ActiveRound';
import { ScopeTooSmall } from './components/ScopeTooSmall';
import { listEligibleSurnames } from './domain/selectRoundSurnames';

export function RoundScreen({ route }: ScreenProps<'Round'>): ReactElement {
  const { mode } = route.params;
  const store = useUserDataStore();
  const scope = useUserData(getStudyScope);
  // A snapshot, so that removing a favourite on the Detail screen does not end the round.
  const eligibleSurnames = useMemo(
    () => listEligibleSurnames(mode, listScopeSurnames(scope, store.getState().data)),
    [mode, scope, store],
  );

  return eligibleSurnames.length < ROUND_LENGTH ? (
    <ScopeTooSmall mode={mode} eligibleCount={eligibleSurnames.length} />
  ) : (
    <ActiveRound key={mode} mode={mode} eligibleSurnames={eligibleSurnames} />
  );
}
