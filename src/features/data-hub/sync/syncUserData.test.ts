import { millisecondsInHour } from 'date-fns/constants';
import * as fc from 'fast-check';

import { mergeBackup } from '@/user-data/merge/mergeBackup';
import { CONTENT_COLLECTIONS } from '@/user-data/records';
import { setSetting } from '@/user-data/userData';
import { createUnsavedStore } from '@/user-data/userDataStore';
import { readBackupFixture } from '@dev/fixtures/readBackupFixture';
import { createMemorySyncStore } from '@dev/stand-ins/createMemorySyncStore';
import {
  applyEdit,
  clearCollection,
  editArbitrary,
  EMPTY_DATA,
  listNoteBodies,
  putNote,
} from '@dev/testing/userDataBuilders';

import { UnreadableShardError } from './syncFormat';
import { REQUEST_TIMEOUT_MS, syncUserData } from './syncUserData';
import { parseBackup } from '../domain/parseBackup';

const NOW = new Date('2027-01-08T09:00').getTime();
let syncStore;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  syncStore = createMemorySyncStore();
});

function createDevice(data = EMPTY_DATA) {
  const device = createUnsavedStore();
  device.setState({ data });
  return device;
}

function getData(device) {
  return device.getState().data;
}

async function syncInOrder(...devices) {
  for (const device of devices) await syncUserData(syncStore, device);
}

async function updateDuringSync(device, update) {
  const pendingSync = syncUserData(syncStore, device);
  await device.getState().updateData(update);
  await pendingSync;
}

test('a second device receives each type of record', async () => {
  const [phone, tablet] = [createDevice(parseBackup(readBackupFixture(1)).data), createDevice()];

  await syncInOrder(phone, tablet);

  expect(getData(tablet)).toEqual(getData(phone));
});

test.each(CONTENT_COLLECTIONS)(
  'deleted %s do not return from another device',
  async (collection) => {
    const { data } = parseBackup(readBackupFixture(1));
    const [phone, tablet] = [
      createDevice(clearCollection(data, collection, NOW)),
      createDevice(data),
    ];

    await syncInOrder(tablet, phone, tablet, phone);

    expect([getData(phone)[collection].size, getData(tablet)[collection].size]).toEqual([0, 0]);
  },
);

test('a sync without changes uploads nothing', async () => {
  const phone = createDevice(parseBackup(readBackupFixture(1)).data);
  await syncInOrder(phone);
  const set = jest.spyOn(syncStore, 'set');

  await syncInOrder(phone);

  expect(set).not.toHaveBeenCalled();
});

test('a device setting is not uploaded', async () => {
  await syncInOrder(createDevice(setSetting(EMPTY_DATA, 'notifyTime', '08:00', 1)));

  expect(syncStore.values.size).toBe(0);
});

test('an upload that a simultaneous one overwrote is repeated by the next sync', async () => {
  const phone = createDevice(putNote(EMPTY_DATA, 'Newer', 2));
  const tablet = createDevice(putNote(EMPTY_DATA, 'Older', 1));
  await Promise.all([syncInOrder(phone), syncInOrder(tablet)]);

  await syncInOrder(phone, tablet);

  expect(listNoteBodies(getData(tablet))).toEqual(['Newer']);
});

describe('while a note from a device with a fast clock downloads', () => {
  const initialData = putNote(EMPTY_DATA, 'Initial', 1);
  beforeEach(() =>
    syncInOrder(createDevice(putNote(initialData, 'Remote', NOW + millisecondsInHour))),
  );

  test('an edit of that note is kept', async () => {
    const phone = createDevice(initialData);

    await updateDuringSync(phone, (data, now) => putNote(data, 'Edited', now));

    expect(listNoteBodies(getData(phone))).toEqual(['Edited']);
  });

  test('a deletion of that note is kept', async () => {
    const phone = createDevice(initialData);

    await updateDuringSync(phone, (data, now) => clearCollection(data, 'notes', now));

    expect(listNoteBodies(getData(phone))).toEqual([]);
  });

  test('an imported older version does not replace it', async () => {
    const phone = createDevice(initialData);

    await updateDuringSync(phone, (data, now) =>
      mergeBackup(data, putNote(EMPTY_DATA, 'Imported', 2), now),
    );

    expect(listNoteBodies(getData(phone))).toEqual(['Remote']);
  });
});

test('a request that exceeds the timeout fails the sync', async () => {
  syncStore.delayMs = REQUEST_TIMEOUT_MS + 1;

  const pendingError = syncInOrder(createDevice()).catch((error) => error);
  await jest.runAllTimersAsync();

  expect((await pendingError).message).toContain('timeout');
});

test('a result that arrives after the timeout is ignored', async () => {
  await syncInOrder(createDevice(putNote(EMPTY_DATA, 'Remote', 1)));
  const phone = createDevice();
  syncStore.delayMs = REQUEST_TIMEOUT_MS + 1;

  await Promise.allSettled([syncInOrder(phone), jest.runAllTimersAsync()]);

  expect(getData(phone)).toBe(EMPTY_DATA);
});

test.each([
  ['a newer format', 'xingyuan/v99/0', '{}'],
  ['corrupt JSON', 'xingyuan/v1/0', '{"notes":['],
  ['an invalid record', 'xingyuan/v1/0', '{"notes":[{"id":1}]}'],
])('a shard with %s stops the sync before any upload', async (_name, key, value) => {
  syncStore.values.set(key, value);

  await expect(syncInOrder(createDevice(putNote(EMPTY_DATA, 'Note', 1)))).rejects.toThrow(
    UnreadableShardError,
  );
  expect([...syncStore.values]).toEqual([[key, value]]);
});

test('three devices converge after any sequence of edits and syncs', async () => {
  const stepArbitrary = fc.record({
    deviceIndex: fc.nat(2),
    edit: editArbitrary,
    isSynced: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 40, size: 'max' }), async (steps) => {
      syncStore = createMemorySyncStore();
      const devices = [createDevice(), createDevice(), createDevice()];
      for (const { deviceIndex, edit, isSynced } of steps) {
        await devices[deviceIndex].getState().updateData((data) => applyEdit(data, edit));
        if (isSynced) await syncInOrder(devices[deviceIndex]);
      }

      await syncInOrder(...devices, ...devices, ...devices);

      const [expectedData, ...otherData] = devices.map(getData);
      expect(otherData).toEqual([expectedData, expectedData]);
    }),
    { seed: 12, numRuns: 60 },
  );
});
