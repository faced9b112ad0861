import surnameData from '@generated/surnames.json';

import type { Surname } from './types';

/** In order of id, which is also the order of the classic. */
export const SURNAMES = surnameData as readonly Surname[];

export function getSurname(id: number): Surname {
  const surname = SURNAMES[id - 1];
  if (!surname) throw new RangeError(`No surname has id ${id}`);
  return surname;
}
