import { sortNotes } from '@/user-data/notes';
import { createEmptyUserData } from '@/user-data/userData';

import { createNoteDraft, saveNoteDraft } from './noteDraft';

const PARAMS = { surnameId: 10 };
const FULL_TEXT = '陈'.repeat(2000);
const firstDraft = createNoteDraft(createEmptyUserData(), PARAMS, 'first');
const dataWithOverflow = saveNoteDraft(createEmptyUserData(), firstDraft, `${FULL_TEXT}林`, 100);

function listBodies(data) {
  return sortNotes(data.notes.values()).map(({ body }) => body);
}

test('over-length text continues in a second note, listed after the first', () => {
  expect(listBodies(dataWithOverflow)).toEqual([FULL_TEXT, '林']);
});

test('shortening the text removes the second note', () => {
  expect(listBodies(saveNoteDraft(dataWithOverflow, firstDraft, '陈', 200))).toEqual(['陈']);
});

test('a later draft does not overwrite the overflow of an earlier one', () => {
  const secondDraft = createNoteDraft(dataWithOverflow, PARAMS, 'second');

  const data = saveNoteDraft(dataWithOverflow, secondDraft, `${FULL_TEXT}黄`, 200);

  expect(listBodies(data)).toEqual([FULL_TEXT, '黄', '林']);
});
