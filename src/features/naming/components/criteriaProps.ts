import type { Surname } from '@/catalog/types';

import type { NameCriteria } from '../domain/criteria';

export interface CriteriaProps {
  surname: Surname;
  criteria: NameCriteria;
  onChange: (changes: Partial<NameCriteria>) => void;
}
