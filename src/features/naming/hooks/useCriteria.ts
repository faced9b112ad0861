import { createContext, use } from 'react';

import { DEFAULT_CRITERIA, type NameCriteria } from '../domain/criteria';

/** Passes the criteria to the form, so that the list that contains the form does not re-render. */
export const CriteriaContext = createContext(DEFAULT_CRITERIA);

export function useCriteria(): NameCriteria {
  return use(CriteriaContext);
}
