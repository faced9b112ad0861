import { act, screen } from '@testing-library/react-native';

import { UNDO_DURATION_MS } from '@/user-data/undo';
import { createTestServices } from '@dev/testing/createTestServices';
import { confirmClear } from '@dev/testing/dataHubActions';
import { advanceTime, changeAppState, renderApp } from '@dev/testing/renderApp';
import { isSwitchOn, setSwitch } from '@dev/testing/switches';
import { EMPTY_DATA, listNoteBodies, putNote } from '@dev/testing/userDataBuilders';

import { EDIT_DEBOUNCE_MS } from './sync/subscribeToSyncTriggers';
import { encodeChangedShards } from './sync/syncFormat';
import { REQUEST_TIMEOUT_MS } from './sync/syncUserData';

function renderDataHub(options) {
  return renderApp({
    path: 'data',
    addRecords: (data) => putNote(data, 'Local note', 1),
    ...options,
  });
}

function getUploadedText({ syncStore }) {
  return [...syncStore.values.values()].join('');
}

test('the SyncStore is not called while sync is off', async () => {
  const services = createTestServices();
  const list = jest.spyOn(services.syncStore, 'list');
  await renderDataHub({ services });

  await changeAppState('active');
  await advanceTime(EDIT_DEBOUNCE_MS);

  expect(list).not.toHaveBeenCalled();
});

test('turning sync on uploads the data', async () => {
  const { services } = await renderDataHub();

  await setSwitch('Cloud sync', true);

  expect(await screen.findByText(/^Synced at 9:00/)).toBeVisible();
  expect(getUploadedText(services)).toContain('Local note');
});

test('turning sync off during a download prevents the upload', async () => {
  const { services } = await renderDataHub();
  services.syncStore.delayMs = 1000;
  await setSwitch('Cloud sync', true);

  await setSwitch('Cloud sync', false);
  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(getUploadedText(services)).toBe('');
});

test('a clear is uploaded after its undo period', async () => {
  const app = await renderDataHub({ settings: { cloudSync: true } });
  await confirmClear(app, 'Clear notes');
  await advanceTime(UNDO_DURATION_MS);
  expect(getUploadedText(app.services)).toContain('Local note');

  await advanceTime(EDIT_DEBOUNCE_MS);

  expect(getUploadedText(app.services)).not.toContain('Local note');
});

test('returning to the foreground downloads the changes of another device', async () => {
  const { services, readStoredData } = await renderDataHub({ settings: { cloudSync: true } });
  const [shard] = encodeChangedShards(EMPTY_DATA, putNote(EMPTY_DATA, 'Remote edit', 2));
  await services.syncStore.set(...shard);

  await changeAppState('active');
  await advanceTime(0);

  expect(listNoteBodies(await readStoredData())).toEqual(['Remote edit']);
});

test.each([
  ['a delay', ({ syncStore }) => Object.assign(syncStore, { delayMs: REQUEST_TIMEOUT_MS * 2 })],
  ['a refusal', ({ syncStore }) => Object.assign(syncStore, { failure: 'refused' })],
  ['an offline store', ({ syncStore }) => Object.assign(syncStore, { failure: 'offline' })],
  ['an offline device', ({ connectivity }) => connectivity.setOnline(false)],
])('%s shows "Unavailable offline" and keeps the local data', async (_name, causeFailure) => {
  const services = createTestServices();
  causeFailure(services);
  const { readStoredData } = await renderDataHub({ services, settings: { cloudSync: true } });

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(await screen.findByText('Unavailable offline')).toBeVisible();
  expect(listNoteBodies(await readStoredData())).toEqual(['Local note']);
});

test('sync resumes when the connection returns', async () => {
  const { services } = await renderDataHub();
  act(() => services.connectivity.setOnline(false));
  await setSwitch('Cloud sync', true);

  act(() => services.connectivity.setOnline(true));

  expect(await screen.findByText(/^Synced at/)).toBeVisible();
});

test('"Sync now" retries after a refusal', async () => {
  const { user, services } = await renderDataHub();
  services.syncStore.failure = 'refused';
  await setSwitch('Cloud sync', true);
  await screen.findByText('Unavailable offline');
  services.syncStore.failure = null;

  await user.press(screen.getByRole('button', { name: 'Sync now' }));

  expect(await screen.findByText(/^Synced at/)).toBeVisible();
});

test('cloud data of a newer version asks for an update', async () => {
  const { services } = await renderDataHub();
  services.syncStore.values.set('xingyuan/v99/0', '{}');

  await setSwitch('Cloud sync', true);

  expect(await screen.findByText(/Check for an update/)).toBeVisible();
});

test('without a SyncStore the switch is off and disabled, and points to Export', async () => {
  await renderDataHub({
    services: { ...createTestServices(), syncStore: null },
    settings: { cloudSync: true },
  });

  expect(isSwitchOn('Cloud sync')).toBe(false);
  expect(screen.getByLabelText('Cloud sync')).toBeDisabled();
  expect(screen.getByText(/Use Export backup/)).toBeVisible();
});
