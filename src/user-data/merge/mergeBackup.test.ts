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

import { CONTENT_COLLECTIONS } from '../records';
import { mergeBackup } from './mergeBackup';
import { mergeUserData } from './mergeUserData';

const NOW = new Date('2027-01-08T09:00').getTime();
const PROPERTY_OPTIONS = { seed: 8, numRuns: 200 };
const backupArbitrary = userDataArbitrary.map((data) => ({ ...data, tombstones: new Map() }));

describe('a note that was cleared after the export', () => {
  const backup = putNote(EMPTY_DATA, 'Exported', 10);
  const clearedData = clearCollection(backup, 'notes', 20);
  const restoredData = mergeBackup(clearedData, backup, NOW);

  test('is restored with its original date', () => {
    expect(restoredData.notes.get('note-1')).toMatchObject({ body: 'Exported', editedAt: 10 });
  });

  test('survives the copy of its tombstone on another device', () => {
    expect(listNoteBodies(mergeUserData(restoredData, clearedData, NOW))).toEqual(['Exported']);
  });

  test('does not replace a later edit on another device', () => {
    const editedData = putNote(backup, 'Edited', 30);

    expect(listNoteBodies(mergeUserData(restoredData, editedData, NOW))).toEqual(['Edited']);
  });
});

test('a note edited after the export keeps the edit', () => {
  const backup = putNote(EMPTY_DATA, 'Exported', 1);

  expect(listNoteBodies(mergeBackup(putNote(backup, 'Edited', 2), backup, NOW))).toEqual([
    'Edited',
  ]);
});

test('a cleared best score is restored over a lower later score', () => {
  const backup = putScore(EMPTY_DATA, 9, 1);
  const localData = putScore(clearCollection(backup, 'scores', 2), 5, 30);

  expect(getScore(mergeBackup(localData, backup, NOW))).toBe(9);
});

test('the tombstone of a record that is not in the backup stays', () => {
  const localData = clearCollection(putNote(EMPTY_DATA, 'Deleted', 1, 'a'), 'notes', 2);

  const merged = mergeBackup(localData, putNote(EMPTY_DATA, 'Exported', 1, 'b'), NOW);

  expect([...merged.tombstones.keys()]).toEqual(['notes:a']);
});

test('importing twice equals importing once', () => {
  fc.assert(
    fc.property(userDataArbitrary, backupArbitrary, (localData, backup) => {
      const merged = mergeBackup(localData, backup, NOW);

      expect(mergeBackup(merged, backup, NOW + 1000)).toEqual(merged);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the result has a record for each local key and each key of the backup', () => {
  fc.assert(
    fc.property(userDataArbitrary, backupArbitrary, (localData, backup) => {
      const merged = mergeBackup(localData, backup, NOW);

      for (const name of CONTENT_COLLECTIONS) {
        const expectedKeys = new Set([...localData[name].keys(), ...backup[name].keys()]);
        expect(new Set(merged[name].keys())).toEqual(expectedKeys);
      }
    }),
    PROPERTY_OPTIONS,
  );
});
