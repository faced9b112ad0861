import * as fc from 'fast-check';

import {
  clearCollection,
  EMPTY_DATA,
  getScore,
  listNoteBodies,
  putNote,
  putScore,
  userDataArbitrary,
} from '@dev/testing/userDataBuilders';

import { addFavourite, listFavouriteLists, saveList } from '../favourites';
import { getSetting, putRecords, setSetting } from '../userData';
import { mergeUserData } from './mergeUserData';

const NOW = new Date('2027-01-08T09:00').getTime();
const PROPERTY_OPTIONS = { seed: 4, numRuns: 200 };

function createStreakData(count, lastDate) {
  return setSetting(EMPTY_DATA, 'streak', { count, lastDate }, 1);
}

test('the newer version of a note wins', () => {
  const merged = mergeUserData(putNote(EMPTY_DATA, 'Old', 1), putNote(EMPTY_DATA, 'New', 2), NOW);

  expect(listNoteBodies(merged)).toEqual(['New']);
});

test('two notes on one surname are both kept', () => {
  const merged = mergeUserData(
    putNote(EMPTY_DATA, 'A', 1, 'a'),
    putNote(EMPTY_DATA, 'B', 2, 'b'),
    NOW,
  );

  expect(listNoteBodies(merged)).toEqual(['A', 'B']);
});

test('marks merge as a union', () => {
  const [first, second] = [3, 4].map((lineNumber) =>
    putRecords(EMPTY_DATA, 'marks', [{ lineNumber }], 1),
  );

  expect([...mergeUserData(first, second, NOW).marks.keys()]).toEqual(['3', '4']);
});

test('a deletion removes an older version', () => {
  const data = putNote(EMPTY_DATA, 'Note', 1);

  expect(mergeUserData(data, clearCollection(data, 'notes', 2), NOW).notes.size).toBe(0);
});

test('an edit after a deletion keeps the record', () => {
  const data = putNote(EMPTY_DATA, 'Note', 1);

  const merged = mergeUserData(clearCollection(data, 'notes', 2), putNote(data, 'Edited', 3), NOW);

  expect(listNoteBodies(merged)).toEqual(['Edited']);
});

test('the higher score wins over a newer one', () => {
  expect(getScore(mergeUserData(putScore(EMPTY_DATA, 5, 2), putScore(EMPTY_DATA, 9, 1), NOW))).toBe(
    9,
  );
});

test('a lower score after a clear wins over a higher score from before it', () => {
  const staleData = putScore(EMPTY_DATA, 9, 1);
  const replayedData = putScore(clearCollection(staleData, 'scores', 2), 5, 3);

  expect(getScore(mergeUserData(staleData, replayedData, NOW))).toBe(5);
});

test('a favourite added to a list that another device deleted appears in the default list', () => {
  const data = saveList(EMPTY_DATA, { id: 'family', name: 'Family' }, 1);

  const merged = mergeUserData(
    addFavourite(data, { listId: 'family', surnameId: 10 }, 2),
    clearCollection(data, 'lists', 3),
    NOW,
  );

  expect(listFavouriteLists(merged, 'Default')).toMatchObject([
    { name: 'Default', surnameIds: [10] },
  ]);
});

test.each([
  ['adjacent streaks join', [1, '2027-01-08'], [30, '2027-01-07'], [31, '2027-01-08']],
  ['overlapping days count once', [3, '2027-01-08'], [30, '2027-01-07'], [31, '2027-01-08']],
  ['a contained streak adds nothing', [9, '2027-01-08'], [2, '2027-01-05'], [9, '2027-01-08']],
  ['a missed day keeps the later streak', [1, '2027-01-08'], [30, '2027-01-06'], [1, '2027-01-08']],
  ['a streak in the future is ignored', [30, '2027-01-08'], [1, '2099-01-01'], [30, '2027-01-08']],
])('%s', (_name, base, incoming, [count, lastDate]) => {
  const merged = mergeUserData(createStreakData(...base), createStreakData(...incoming), NOW);

  expect(getSetting(merged, 'streak')).toEqual({ count, lastDate });
});

test.each([
  ['cloudSync', true],
  ['indexSearch', true],
  ['chineseVoiceId', 'voice'],
  ['englishVoiceId', 'voice'],
  ['notifyTime', '08:00'],
  ['hasCompletedOnboarding', true],
])('the device setting %s is not merged', (key, value) => {
  expect(mergeUserData(EMPTY_DATA, setSetting(EMPTY_DATA, key, value, 1), NOW)).toBe(EMPTY_DATA);
});

test('the merge is commutative', () => {
  fc.assert(
    fc.property(userDataArbitrary, userDataArbitrary, (first, second) => {
      expect(mergeUserData(first, second, NOW)).toEqual(mergeUserData(second, first, NOW));
    }),
    PROPERTY_OPTIONS,
  );
});

test('merging the same data again returns the same snapshot', () => {
  fc.assert(
    fc.property(userDataArbitrary, userDataArbitrary, (base, incoming) => {
      const merged = mergeUserData(base, incoming, NOW);

      expect(mergeUserData(merged, incoming, NOW)).toBe(merged);
    }),
    PROPERTY_OPTIONS,
  );
});
