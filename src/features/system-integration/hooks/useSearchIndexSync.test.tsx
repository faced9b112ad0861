import { act, screen } from '@testing-library/react-native';

import { putRecords, setSetting } from '@/user-data/userData';
import * as userDataStore from '@/user-data/userDataStore';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

import { TASK_DELAY_MS } from './useDeferredTask';

async function listIndexedItems({ settings, addRecords } = {}) {
  const { services } = await renderApp({
    settings: { ...settings, indexSearch: true },
    addRecords,
  });
  await advanceTime(TASK_DELAY_MS);
  return services.searchIndex.replaceItems.mock.lastCall[0];
}

test('by default the index is kept empty', async () => {
  const { services } = await renderApp();

  await advanceTime(TASK_DELAY_MS);

  expect(services.searchIndex.replaceItems).not.toHaveBeenCalled();
  expect(services.searchIndex.removeAllItems).toHaveBeenCalledTimes(1);
});

test('each surname is indexed once', async () => {
  const items = await listIndexedItems({ settings: { mySurnameId: 10 } });

  expect(items).toHaveLength(967);
  expect(new Set(items.map(({ url }) => url)).size).toBe(967);
});

test('My Surname is the first item, with both scripts and its spellings', async () => {
  const [item] = await listIndexedItems({ settings: { mySurnameId: 10 } });

  expect(item).toMatchObject({
    url: 'xingyuan://surname/10',
    title: '陈 Chén',
    keywords: expect.arrayContaining(['陳', 'chen', 'Chan']),
  });
});

test('notes are not indexed', async () => {
  const note = { id: 'note', surnameId: 10, body: 'Private text', editedAt: 0 };

  const items = await listIndexedItems({
    addRecords: (data, now) => putRecords(data, 'notes', [note], now),
  });

  expect(JSON.stringify(items)).not.toContain(note.body);
});

test('turning the setting off removes every item', async () => {
  const openStore = jest.spyOn(userDataStore, 'openUserDataStore');
  const { services } = await renderApp({ settings: { indexSearch: true } });
  const { updateData } = (await openStore.mock.results.at(-1).value).getState();
  await advanceTime(TASK_DELAY_MS);

  await act(() => updateData((data, now) => setSetting(data, 'indexSearch', false, now)));
  await advanceTime(TASK_DELAY_MS);

  expect(services.searchIndex.removeAllItems).toHaveBeenCalledTimes(1);
});

test('Retry repeats a failed removal', async () => {
  const { user, services } = await renderApp();
  services.searchIndex.removeAllItems.mockRejectedValueOnce(new Error('Index unavailable'));
  await advanceTime(TASK_DELAY_MS);

  await user.press(screen.getByRole('button', { name: 'Retry' }));
  await advanceTime(TASK_DELAY_MS);

  expect(services.searchIndex.removeAllItems).toHaveBeenCalledTimes(2);
});
