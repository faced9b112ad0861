import { readNameList } from '@dev/readNameList';

import { createSoundFilter, scoreSound } from './soundRules';

const list = readNameList();

function parseSyllables(pinyin) {
  return pinyin.split(' ').map((syllable) => list.syllables[syllable]);
}

function isAccepted(surname, givenName) {
  const syllables = parseSyllables(givenName);
  const homophoneKey = syllables.map((syllable) => syllable.homophoneKey).join(' ');
  return createSoundFilter(parseSyllables(surname), list)({ syllables, homophoneKey });
}

// The list has none of these given names, so the filter is tested on their sounds.
test.each([
  ['吴德', 'wú', 'dé'],
  ['史珍香', 'shǐ', 'zhēn xiāng'],
  ['杜子腾', 'dù', 'zǐ téng'],
  ['范统', 'fàn', 'tóng'],
])('the sound of %s is rejected', (_name, surname, givenName) => {
  expect(isAccepted(surname, givenName)).toBe(false);
});

test('a longer name that starts like a namesake is accepted', () => {
  expect(isAccepted('qín', 'huì xīn')).toBe(true);
});

test.each([
  ['a uniform tone', 'zhāng xīn yī', 'zhāng xīn yí'],
  ['adjacent third tones', 'lǐ yǔ xuān', 'lǐ yù xuān'],
  ['adjacent equal initials', 'liú lì wén', 'liú yì wén'],
  ['adjacent equal finals', 'wáng guāng yuǎn', 'wáng sī yuǎn'],
])('a name with %s scores lower', (_description, lowerScoringName, higherScoringName) => {
  expect(scoreSound(parseSyllables(lowerScoringName))).toBeLessThan(
    scoreSound(parseSyllables(higherScoringName)),
  );
});
