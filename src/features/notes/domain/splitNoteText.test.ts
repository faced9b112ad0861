import * as fc from 'fast-check';

import { countCharacters, MAX_NOTE_LENGTH } from '@/user-data/records';

import { splitNoteText } from './splitNoteText';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 50 };
const textArbitrary = fc
  .array(fc.tuple(fc.constantFrom('a', ' ', '\n', '陈', '。', '𠮷', 'word '), fc.nat(1500)))
  .map((runs) => runs.map(([text, count]) => text.repeat(count)).join(''));

test('the parts concatenate to the text', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => splitNoteText(text).join('') === text),
    PROPERTY_OPTIONS,
  );
});

test('each part has from 1 to 2,000 characters', () => {
  fc.assert(
    fc.property(textArbitrary, (text) =>
      splitNoteText(text).every((part) => part !== '' && countCharacters(part) <= MAX_NOTE_LENGTH),
    ),
    PROPERTY_OPTIONS,
  );
});

test('a surrogate pair counts as one character and is not split', () => {
  expect(splitNoteText('𠮷'.repeat(2001))).toEqual(['𠮷'.repeat(2000), '𠮷']);
});

test('a part ends at a word boundary near the limit', () => {
  const firstPart = `${'a'.repeat(1995)} `;

  expect(splitNoteText(`${firstPart}Yingchuan`)).toEqual([firstPart, 'Yingchuan']);
});
