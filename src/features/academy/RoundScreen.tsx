import type { ReactElement } from 'react';

import { getStudyScope } from '@/catalog/studyScope';
import type { ScreenProps } from '@/routes/params';
import { useUserData } from '@/user-data/hooks';

import { ActiveRound } from './components/ActiveRound';
import { getScopeKey } from './domain/getScopeKey';

export function RoundScreen({ route }: ScreenProps<'Round'>): ReactElement {
  const { mode } = route.params;
  const scopeKey = useUserData((data) => getScopeKey(getStudyScope(data)));
  return <ActiveRound key={`${mode}:${scopeKey}`} mode={mode} />;
}
