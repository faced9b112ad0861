import { useShallow } from 'zustand/react/shallow';

import { useCurrentMinute } from '@/platform/useCurrentMinute';
import { useUserData } from '@/user-data/hooks';
import { getProgress, isDue } from '@/user-data/progress';

import { getStudyScope, listScopeSurnames, type StudyScopeData } from './studyScope';
import type { Surname } from './types';

export function useStudyScopeData(): StudyScopeData {
  return useUserData(useShallow(({ lists, favourites, marks }) => ({ lists, favourites, marks })));
}

/** Returns the surnames in the study scope. */
export function useStudySurnames(): readonly Surname[] {
  const scope = useUserData(getStudyScope);
  const scopeData = useStudyScopeData();
  return listScopeSurnames(scope, scopeData);
}

/** Counts only within the study scope, because a flashcard round shows no other card. */
export function useDueCardCount(): number {
  const surnames = useStudySurnames();
  const now = useCurrentMinute();
  return useUserData(
    ({ progress }) => surnames.filter(({ id }) => isDue(getProgress(progress, id), now)).length,
  );
}
