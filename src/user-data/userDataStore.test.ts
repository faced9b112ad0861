import { createMemoryStorage } from '@dev/stand-ins/createMemoryStorage';
import { listNoteBodies, putNote } from '@dev/testing/userDataBuilders';

import { loadUserData } from './persistence/loadUserData';
import { createUnsavedStore, openUserDataStore } from './userDataStore';

function saveNote(store, body, id) {
  return store.getState().updateData((data, now) => putNote(data, body, now, id));
}

test('the save after a failed save also stores the earlier change', async () => {
  const storage = Object.assign(createMemoryStorage(), { remainingWriteCount: 0 });
  const store = await openUserDataStore(storage);
  await saveNote(store, 'First', 'a');
  storage.remainingWriteCount = Infinity;

  await saveNote(store, 'Second', 'b');

  expect(listNoteBodies((await loadUserData(storage)).data)).toEqual(['First', 'Second']);
});

test('a rejected commit that took effect, followed by a failed save, leaves readable data', async () => {
  const storage = createMemoryStorage();
  const store = await openUserDataStore(storage);
  await saveNote(store, 'Saved');
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
    storage.rows.set(key, value);
    throw new Error('Simulated failure after the write');
  });
  await saveNote(store, 'First failure');
  jest.spyOn(storage, 'multiSet').mockRejectedValueOnce(new Error('Simulated write failure'));

  await saveNote(store, 'Second failure');

  expect(listNoteBodies((await loadUserData(storage)).data)).toEqual(['Saved']);
});

test('a store without storage reports each update as unsaved', async () => {
  expect(await saveNote(createUnsavedStore(), 'Note')).toBe(false);
});
