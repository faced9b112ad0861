import * as fc from 'fast-check';

import { addFavourite, saveList } from '@/user-data/favourites';
import { recordRead } from '@/user-data/reads';
import { CONTENT_COLLECTIONS } from '@/user-data/records';
import { applyUndo, deleteWithUndo } from '@/user-data/undo';
import { createEmptyUserData, deleteRecords, putRecords, setSetting } from '@/user-data/userData';

export const EMPTY_DATA = createEmptyUserData();

export function putNote(data, body, now, id = 'note-1') {
  return putRecords(data, 'notes', [{ id, surnameId: 10, body, editedAt: now }], now);
}

export function putScore(data, score, now) {
  return putRecords(data, 'scores', [{ mode: 'pinyin', score, at: now }], now);
}

export function clearCollection(data, collection, now) {
  return deleteRecords(data, collection, [...data[collection].keys()], now);
}

export function listNoteBodies(data) {
  return Array.from(data.notes.values(), ({ body }) => body).sort();
}

export function getScore(data) {
  return data.scores.get('pinyin')?.score;
}

function clearAndUndo(data, collection, now) {
  const keys = { [collection]: [...data[collection].keys()] };
  return applyUndo(deleteWithUndo(data, { id: 'undo', kind: 'notes', keys }, now), 'undo', now);
}

const EDIT_APPLIERS = {
  note: (data, { text, now, id }) => putNote(data, text, now, id),
  list: (data, { text, now, id }) => saveList(data, { id, name: text }, now),
  favourite: (data, { number, now, id }) =>
    addFavourite(data, { listId: id, surnameId: number }, now),
  read: (data, { number, now, id }) => recordRead(data, id, number, now),
  mark: (data, { number, now }) => putRecords(data, 'marks', [{ lineNumber: number }], now),
  progress: (data, { number, now }) =>
    putRecords(data, 'progress', [{ surnameId: number, state: 'known', review: null }], now),
  score: (data, { number, now }) =>
    number > (getScore(data) ?? 0) ? putScore(data, number, now) : data,
  setting: (data, { number, now }) => setSetting(data, 'mySurnameId', number, now),
  clear: (data, { collection, now }) => clearCollection(data, collection, now),
  undoneClear: (data, { collection, now }) => clearAndUndo(data, collection, now),
};

export function applyEdit(data, edit) {
  return EDIT_APPLIERS[edit.kind](data, edit);
}

const characterArbitrary = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  fc.constantFrom(...'\n\r\t "\\{}李😀\0\u0085\u00A0\u2028\uFEFF\uFFFD\uD83D'),
);

/** Few ids and unordered times, so that edits collide and timestamps repeat or decrease. */
export const editArbitrary = fc.record({
  kind: fc.constantFrom(...Object.keys(EDIT_APPLIERS)),
  id: fc.constantFrom('a', 'b'),
  number: fc.integer({ min: 1, max: 3 }),
  text: fc.string({ unit: characterArbitrary, minLength: 1, maxLength: 12 }),
  collection: fc.constantFrom(...CONTENT_COLLECTIONS.filter((name) => name !== 'settings')),
  now: fc.integer({ min: 1, max: 5 }).map((day) => new Date(2027, 0, day).getTime()),
});

export const userDataArbitrary = fc
  .array(editArbitrary, { maxLength: 40, size: 'max' })
  .map((edits) => edits.reduce(applyEdit, EMPTY_DATA));
