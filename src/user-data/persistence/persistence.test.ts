import { createMemoryStorage } from '@dev/stand-ins/createMemoryStorage';

import { deleteRecords, getSetting, putRecords, setSetting } from '../userData';
import { loadUserData, NewerVersionError } from './loadUserData';
import { saveUserData } from './saveUserData';
import { MANIFEST_KEY } from './storageLayout';

function putNotes(data, surnameIds, body = 'A note') {
  return putRecords(
    data,
    'notes',
    surnameIds.map((surnameId) => ({ id: `note-${surnameId}`, surnameId, body, editedAt: 1 })),
    1,
  );
}

async function applyUpdate(storage, update, migrations) {
  const { data, storedState } = await loadUserData(storage, migrations);
  return (await saveUserData(storage, storedState, update(data))).data;
}

async function createStorageWithNotes(surnameIds) {
  const storage = createMemoryStorage();
  await applyUpdate(storage, (data) => putNotes(data, surnameIds));
  return storage;
}

function findNoteRowKey(storage) {
  return [...storage.rows.keys()].find((key) => key.includes('/notes/'));
}

test('saved data loads unchanged', async () => {
  const storage = createMemoryStorage();

  const savedData = await applyUpdate(storage, (data) =>
    setSetting(putNotes(data, [1, 2], '李松仁\n"😀"'), 'theme', 'dark', 1),
  );

  expect((await loadUserData(storage)).data).toEqual(savedData);
});

test('changing one record writes one row', async () => {
  const storage = await createStorageWithNotes([1, 2, 3, 4]);
  const multiSet = jest.spyOn(storage, 'multiSet');

  await applyUpdate(storage, (data) => putNotes(data, [2], 'Edited'));

  expect(multiSet.mock.calls[0][0]).toHaveLength(1);
});

test('a save removes the rows that it replaces', async () => {
  const storage = await createStorageWithNotes([1, 2, 3]);
  const rowCount = storage.rows.size;

  await applyUpdate(storage, (data) => putNotes(data, [1, 2, 3], 'Edited'));

  expect(storage.rows.size).toBe(rowCount);
});

test.each([
  ['the first save', () => createMemoryStorage()],
  ['a later save', () => createStorageWithNotes([1, 2, 3])],
])('%s interrupted at any write leaves the old or the new data', async (_name, createStorage) => {
  const update = (data) =>
    deleteRecords(putNotes(data, [2, 3, 4], 'Edited'), 'notes', ['note-1'], 2);
  const oldData = (await loadUserData(await createStorage())).data;
  const loadedData = [];

  for (let writeCount = 0; writeCount <= 10; writeCount += 1) {
    const storage = Object.assign(await createStorage(), { remainingWriteCount: writeCount });
    await applyUpdate(storage, update).catch(() => {});
    loadedData.push((await loadUserData(storage)).data);
  }

  loadedData.forEach((data) => expect([oldData, update(oldData)]).toContainEqual(data));
  expect([loadedData[0], loadedData.at(-1)]).toEqual([oldData, update(oldData)]);
});

test('an unreadable row is never overwritten or removed', async () => {
  const storage = await createStorageWithNotes([1]);
  const rowKey = findNoteRowKey(storage);
  storage.rows.set(rowKey, '[{"id":"note-1","bo');

  await applyUpdate(storage, (data) => putNotes(data, [1], 'First edit'));
  await applyUpdate(storage, (data) => putNotes(data, [1], 'Second edit'));

  expect(storage.rows.get(rowKey)).toBe('[{"id":"note-1","bo');
});

describe('a row with one invalid record', () => {
  let loadResult;
  beforeEach(async () => {
    const storage = await createStorageWithNotes([1]);
    const rowKey = findNoteRowKey(storage);
    storage.rows.set(rowKey, JSON.stringify([{ id: 7 }, ...JSON.parse(storage.rows.get(rowKey))]));
    loadResult = await loadUserData(storage);
  });

  test('loads its valid records', () => {
    expect([...loadResult.data.notes.keys()]).toEqual(['note-1']);
  });

  test('is reported as unreadable', () => {
    expect(loadResult.hasUnreadableData).toBe(true);
  });
});

test('a setting outside its range falls back to the default', async () => {
  const storage = createMemoryStorage();
  await applyUpdate(storage, (data) => setSetting(data, 'fontScale', 40, 1));

  expect(getSetting((await loadUserData(storage)).data, 'fontScale')).toBe(1);
});

test('the records survive a corrupt manifest', async () => {
  const storage = await createStorageWithNotes([1, 2]);
  storage.rows.set(MANIFEST_KEY, '{');

  await applyUpdate(storage, (data) => putNotes(data, [3]));

  expect((await loadUserData(storage)).data.notes.size).toBe(3);
});

test('a corrupt manifest does not restore a deleted record from an obsolete row', async () => {
  const storage = await createStorageWithNotes([1]);
  jest.spyOn(storage, 'multiRemove').mockRejectedValueOnce(new Error('Simulated failure'));
  await applyUpdate(storage, (data) => deleteRecords(data, 'notes', ['note-1'], 2));
  storage.rows.set(MANIFEST_KEY, '{');

  expect((await loadUserData(storage)).data.notes.size).toBe(0);
});

test('the rows of an interrupted save are removed even when the next save has no space', async () => {
  const storage = await createStorageWithNotes([1]);
  const committedKeys = [...storage.rows.keys()];
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Simulated interruption'));
  await applyUpdate(storage, (data) => putNotes(data, [2, 3])).catch(() => {});
  jest.spyOn(storage, 'multiSet').mockRejectedValueOnce(new Error('Simulated full storage'));

  await applyUpdate(storage, (data) => putNotes(data, [4])).catch(() => {});

  expect([...storage.rows.keys()]).toEqual(committedKeys);
});

test('a load that overlaps a save returns the saved data', async () => {
  const storage = await createStorageWithNotes([1]);
  const multiGet = jest.fn(storage.multiGet).mockImplementationOnce(async (keys) => {
    await applyUpdate(storage, (data) => putNotes(data, [1], 'Edited'));
    return storage.multiGet(keys);
  });

  const { data } = await loadUserData({ ...storage, multiGet });

  expect(data.notes.get('note-1').body).toBe('Edited');
});

test('a record on which a migration throws does not prevent loading the others', async () => {
  const storage = await createStorageWithNotes([1, 2]);
  storage.rows.set(findNoteRowKey(storage), '[null]');
  const trimBody = ({ collection, value }) => ({
    collection,
    value: { ...value, body: value.body.trim() },
  });

  expect((await loadUserData(storage, [trimBody])).data.notes.size).toBe(1);
});

describe('with a migration', () => {
  const migrations = [
    ({ collection, value }) => ({ collection, value: { ...value, body: `${value.body}!` } }),
  ];

  test('each record is migrated exactly once', async () => {
    const storage = await createStorageWithNotes([1]);

    await applyUpdate(storage, (data) => data, migrations);

    expect((await loadUserData(storage, migrations)).data.notes.get('note-1').body).toBe('A note!');
  });

  test('the earlier version refuses the migrated data', async () => {
    const storage = await createStorageWithNotes([1]);
    await applyUpdate(storage, (data) => data, migrations);

    await expect(loadUserData(storage)).rejects.toThrow(NewerVersionError);
  });
});
