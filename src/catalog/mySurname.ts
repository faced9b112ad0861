import { useSetting, useUpdateUserData } from '@/user-data/hooks';
import { setSetting } from '@/user-data/userData';

import type { Surname } from './types';

/** Returns the spelling by which the user chose `surnameId` as My Surname, or `null`. */
export function useFamilySpelling(surnameId: number | null): string | null {
  const familySpelling = useSetting('familySpelling');
  return familySpelling?.surnameId === surnameId ? familySpelling.text : null;
}

/** Returns a function that sets My Surname and replaces the family spelling with `spelling`. */
export function useSetMySurname(): (surname: Surname, spelling?: string) => void {
  const updateData = useUpdateUserData();
  return ({ id }, spelling) => {
    const familySpelling = spelling === undefined ? null : { surnameId: id, text: spelling };
    void updateData((data, now) =>
      setSetting(setSetting(data, 'mySurnameId', id, now), 'familySpelling', familySpelling, now),
    );
  };
}
