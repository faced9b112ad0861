import { screen } from '@testing-library/react-native';

import { createTestServices } from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';

import { MANIFEST_KEY } from './user-data/persistence/storageLayout';
import { getSetting } from './user-data/userData';

test('a screen that throws offers a way back to Home', async () => {
  jest.mocked(console.error).mockImplementation(() => {});
  const services = createTestServices();
  const readFile = services.assets.readText.getMockImplementation();
  services.assets.readText.mockImplementation(async (file) =>
    file.endsWith('/detail/9.dat') ? '{}' : readFile(file),
  );
  const { user } = await renderApp({ services, path: 'surname/10' });

  await user.press(await screen.findByRole('button', { name: 'Back to Home' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

describe('when a write fails', () => {
  async function changeSettingWithoutSpace() {
    const app = await renderApp({ path: 'browse' });
    app.services.storage.remainingWriteCount = 0;
    await app.user.press(screen.getByRole('radio', { name: 'Elements' }));
    return app;
  }

  test('the failure is shown', async () => {
    await changeSettingWithoutSpace();

    expect(
      await screen.findByRole('alert', { name: /latest changes are not saved/ }),
    ).toBeVisible();
  });

  test('Retry saves the change', async () => {
    const { user, services, readStoredData } = await changeSettingWithoutSpace();
    services.storage.remainingWriteCount = Infinity;

    await user.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(getSetting(await readStoredData(), 'browseDimension')).toBe('element');
  });
});

test('unreadable data is reported', async () => {
  const { services, relaunchApp } = await renderApp();
  services.storage.rows.set(MANIFEST_KEY, '{');

  await relaunchApp();

  expect(screen.getByRole('alert', { name: /could not be read/ })).toBeVisible();
});

test('Retry opens the data after a failed read of storage', async () => {
  const { user, services, relaunchApp } = await renderApp({ settings: { mySurnameId: 10 } });
  jest.spyOn(services.storage, 'multiGet').mockRejectedValueOnce(new Error('Read failed'));
  await relaunchApp();

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('button', { name: 'My surname, 陈 Chén' })).toBeVisible();
});

test('continuing without saving leaves the data of a newer version unchanged', async () => {
  const { user, services, relaunchApp } = await renderApp();
  const { rows } = services.storage;
  rows.set(MANIFEST_KEY, JSON.stringify({ ...JSON.parse(rows.get(MANIFEST_KEY)), version: 99 }));
  const rowsBefore = new Map(rows);
  await relaunchApp();

  await user.press(screen.getByRole('button', { name: 'Continue without saving' }));
  await user.press(await screen.findByRole('button', { name: 'Skip' }));

  expect(rows).toEqual(rowsBefore);
});
