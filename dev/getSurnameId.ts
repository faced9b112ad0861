import { SURNAMES } from '@/catalog/surnames';

/** Returns the id of the first surname whose simplified or traditional form is `characters`. */
export function getSurnameId(characters: string): number {
  const surname = SURNAMES.find(
    ({ hanzi, traditional }) => hanzi === characters || traditional === characters,
  );
  if (!surname) throw new RangeError(`No surname is written "${characters}"`);
  return surname.id;
}
