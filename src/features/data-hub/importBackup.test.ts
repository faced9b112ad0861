import { saveList } from '@/user-data/favourites';
import { loadUserData } from '@/user-data/persistence/loadUserData';
import { openUserDataStore } from '@/user-data/userDataStore';
import { readBackupFixture } from '@dev/fixtures/readBackupFixture';
import { addProfileRecords, USER_PROFILES } from '@dev/fixtures/userProfiles';
import { seedStorage } from '@dev/seedStorage';
import { createMemoryStorage } from '@dev/stand-ins/createMemoryStorage';
import { EMPTY_DATA, putNote, putScore } from '@dev/testing/userDataBuilders';

import { formatBackup } from './domain/formatBackup';
import { importBackup } from './importBackup';

const ANDROID_MAX_ROW_BYTE_COUNT = 2_000_000;

async function createSeededStorage(addRecords) {
  const storage = createMemoryStorage();
  await seedStorage(storage, { addRecords }, 1);
  return storage;
}

async function importText(storage, text) {
  return importBackup(async () => ({ status: 'read', text }), await openUserDataStore(storage));
}

function importData(storage, data) {
  return importText(storage, formatBackup(data, '1.0.0', 0));
}

function addLists(data, idPrefix, listCount) {
  const ids = Array.from({ length: listCount }, (_, index) => `${idPrefix}-${index}`);
  return ids.reduce((result, id) => saveList(result, { id, name: id }, 1), data);
}

test('an import interrupted at any write stores the old or the new data, as its status says', async () => {
  const { rows } = await createSeededStorage((data) => putScore(putNote(data, 'Local', 1), 3, 1));
  const completeStorage = createMemoryStorage(rows);
  await importText(completeStorage, readBackupFixture(1));
  const expectedDataByStatus = {
    unsaved: (await loadUserData(createMemoryStorage(rows))).data,
    saved: (await loadUserData(completeStorage)).data,
  };
  const statuses = new Set();

  for (let writeCount = 0; writeCount <= rows.size + completeStorage.rows.size; writeCount += 1) {
    const storage = Object.assign(createMemoryStorage(rows), { remainingWriteCount: writeCount });
    const { status } = await importText(storage, readBackupFixture(1));
    statuses.add(status);
    expect((await loadUserData(storage)).data).toEqual(expectedDataByStatus[status]);
  }

  expect([...statuses]).toEqual(['unsaved', 'saved']);
});

test('the summary counts added and updated records, and no unchanged one', async () => {
  const localData = putNote(putNote(EMPTY_DATA, 'Same', 1, 'a'), 'Old', 1, 'b');
  const backup = putNote(putNote(localData, 'New', 2, 'b'), 'Added', 2, 'c');

  const { summary } = await importData(await createSeededStorage(() => localData), backup);

  expect(summary.changes).toEqual([{ collection: 'notes', addedCount: 1, updatedCount: 1 }]);
});

test('lists beyond the limit are kept', async () => {
  const storage = await createSeededStorage((data) => addLists(data, 'local', 30));

  const { summary } = await importData(storage, addLists(EMPTY_DATA, 'imported', 30));

  expect(summary.listCount).toBe(61);
});

test('each storage row of the extreme user is below the Android limit', async () => {
  const { rows } = await createSeededStorage((data) =>
    addProfileRecords(data, USER_PROFILES.extreme, Date.now()),
  );

  const rowSizes = Array.from(rows.values(), (value) => Buffer.byteLength(value));

  expect(Math.max(...rowSizes)).toBeLessThan(ANDROID_MAX_ROW_BYTE_COUNT);
});
