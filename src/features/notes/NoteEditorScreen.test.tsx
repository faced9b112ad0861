import { fireEvent, screen } from '@testing-library/react-native';

import { sortNotes } from '@/user-data/notes';
import { getSurnameId } from '@dev/getSurnameId';
import { seedNotes } from '@dev/seedRecords';
import { advanceTime, changeAppState, renderApp } from '@dev/testing/renderApp';

const CHEN_PATH = `surname/${getSurnameId('陈')}`;
const OVER_LENGTH_TEXT = `${'陈'.repeat(2000)}颍川堂`;

async function openEditor(notes = []) {
  const app = await renderApp({ path: `${CHEN_PATH}/note`, addRecords: seedNotes(notes) });
  async function readStoredBodies() {
    return sortNotes((await app.readStoredData()).notes.values()).map(({ body }) => body);
  }
  return { ...app, readStoredBodies };
}

function setNoteText(text) {
  fireEvent.changeText(screen.getByLabelText('My note'), text);
}

test('a note is on Detail after the editor is dismissed with Back', async () => {
  const { user } = await renderApp({ path: CHEN_PATH });
  await user.press(screen.getByRole('button', { name: 'Note' }));

  setNoteText('Ask Auntie May');
  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByText('Ask Auntie May')).toBeVisible();
});

test('the text is stored while the editor stays open', async () => {
  const { readStoredBodies } = await openEditor();

  setNoteText(' Taishan\n');
  await advanceTime(500);

  expect(await readStoredBodies()).toEqual([' Taishan\n']);
});

test('all of an over-length text is stored when the app enters the background', async () => {
  const { readStoredBodies } = await openEditor();

  setNoteText(OVER_LENGTH_TEXT);
  await changeAppState('background');

  expect((await readStoredBodies()).join('')).toBe(OVER_LENGTH_TEXT);
});

test('text typed beyond the limit stays in the field', async () => {
  const { user } = await openEditor([['陈', '陈'.repeat(1999)]]);

  await user.type(screen.getByLabelText('My note'), 'huang');
  await advanceTime(500);

  expect(screen.getByLabelText('My note')).toHaveDisplayValue(`${'陈'.repeat(1999)}huang`);
});

test('an over-length text shows its count and a warning', async () => {
  await openEditor();

  setNoteText(OVER_LENGTH_TEXT);

  expect(screen.getByText('2003 / 2000')).toBeVisible();
  expect(screen.getByRole('alert')).toHaveTextContent(/the rest will continue in a new note/);
});

test('closing the editor reports that an over-length text was split', async () => {
  const { user } = await openEditor();

  setNoteText(OVER_LENGTH_TEXT);
  await user.press(screen.getByRole('button', { name: 'Done' }));

  expect(screen.getByRole('alert')).toHaveTextContent(/Saved as 2 notes/);
});

test('closing the editor without an edit changes nothing', async () => {
  const { user, readStoredData } = await openEditor([['陈', 'Taishan']]);
  const dataBefore = await readStoredData();

  await advanceTime(1000);
  await user.press(screen.getByRole('button', { name: 'Done' }));

  expect(await readStoredData()).toEqual(dataBefore);
});

test('closing an empty new note offers no Undo', async () => {
  const { user } = await openEditor();

  await user.press(screen.getByRole('button', { name: 'Done' }));

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('closing the editor with blank text deletes the note', async () => {
  const { user, readStoredBodies } = await openEditor([['陈', 'Taishan']]);

  setNoteText(' ');
  await user.press(screen.getByRole('button', { name: 'Done' }));

  expect(await readStoredBodies()).toEqual([]);
});

test('Undo of a deletion restores the latest text', async () => {
  const { user, readStoredBodies } = await openEditor([['陈', 'Taishan']]);
  setNoteText('Taishan, 1949');
  await user.press(screen.getByRole('button', { name: 'Delete note' }));
  expect(await readStoredBodies()).toEqual([]);

  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(await readStoredBodies()).toEqual(['Taishan, 1949']);
});

test.each([
  ['from its end', ['Taishan, 1949', 'Tai', ''], 'Taishan, 1949'],
  ['from its middle', ['Taishan, 1949', 'Tai1949', ''], 'Taishan, 1949'],
  ['after pinyin input', ['Taishan zuji', 'Taishan 祖籍', 'Tai', ''], 'Taishan 祖籍'],
])('Undo restores the whole of a note that was erased %s', async (_case, texts, expectedBody) => {
  const { user, readStoredBodies } = await openEditor([['陈', 'Taishan']]);
  for (const text of texts) {
    setNoteText(text);
    await advanceTime(500);
  }
  await user.press(screen.getByRole('button', { name: 'Done' }));

  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(await readStoredBodies()).toEqual([expectedBody]);
});

test('after a failed write the editor does not claim that the text is saved', async () => {
  const { services } = await openEditor();
  services.storage.remainingWriteCount = 0;

  setNoteText('Taishan');
  await advanceTime(500);

  expect(screen.queryByText('Saved as you type')).toBeNull();
});
