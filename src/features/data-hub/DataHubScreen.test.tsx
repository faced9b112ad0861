import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { CONTENT_COLLECTIONS } from '@/user-data/records';
import { getSetting } from '@/user-data/userData';
import { readBackupFixture } from '@dev/fixtures/readBackupFixture';
import { createTestServices } from '@dev/testing/createTestServices';
import { confirmClear, exportText, importText } from '@dev/testing/dataHubActions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { setSwitch } from '@dev/testing/switches';

import { parseBackup } from './domain/parseBackup';

const BACKUP = readBackupFixture(1);

function renderWithRecords() {
  return renderApp({ path: 'data', addRecords: () => parseBackup(BACKUP).data });
}

async function listEmptyCollections({ readStoredData }) {
  const data = await readStoredData();
  return CONTENT_COLLECTIONS.filter((name) => data[name].size === 0);
}

test('the overview says when it excludes data that could not be opened', async () => {
  const { user, services, relaunchApp } = await renderApp();
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValue(new Error('Read failure'));
  await relaunchApp({ path: 'data' });

  await user.press(screen.getByRole('button', { name: 'Continue without saving' }));

  expect(await screen.findByText(/not counted here or included in a backup/)).toBeVisible();
});

describe('export', () => {
  test('names the file after the local date', async () => {
    const app = await renderApp({ path: 'data', now: '2027-03-01T23:30' });

    await exportText(app);

    expect(app.services.textFiles.shareFile.mock.lastCall[0]).toBe(
      'xingyuan-backup-2027-03-01.txt',
    );
  });

  test('is disabled before it writes the file', async () => {
    const app = await renderApp({ path: 'data' });
    let disabledButton = null;
    app.services.textFiles.shareFile.mockImplementation(async () => {
      disabledButton = screen.queryByRole('button', { name: 'Export backup', disabled: true });
    });

    await exportText(app);

    expect(disabledButton).not.toBeNull();
  });

  test('reports a failure', async () => {
    const app = await renderApp({ path: 'data' });
    app.services.textFiles.shareFile.mockRejectedValue(new Error('No space'));

    await exportText(app);

    expect(screen.getByRole('alert', { name: /could not be exported/ })).toBeVisible();
  });
});

describe('import', () => {
  test('ends with a summary', async () => {
    await importText(await renderApp({ path: 'data' }), BACKUP);

    expect(await screen.findByText('25 added')).toBeVisible();
  });

  test('announces its result', async () => {
    await importText(await renderApp({ path: 'data' }), BACKUP);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining('Import complete'),
    );
  });

  test('offers another file after a failure', async () => {
    const app = await renderApp({ path: 'data' });
    await importText(app, 'Shopping list');
    app.services.textFiles.pickFile.mockResolvedValueOnce({ status: 'read', text: BACKUP });

    await app.user.press(await screen.findByRole('button', { name: 'Choose another file' }));

    expect(await screen.findByRole('heading', { name: 'Import complete' })).toBeVisible();
  });

  test('says when the backup adds nothing', async () => {
    const app = await renderApp({ path: 'data' });
    await importText(app, BACKUP);
    await app.user.press(await screen.findByRole('button', { name: 'Done' }));

    await importText(app, BACKUP);

    expect(await screen.findByRole('heading', { name: 'Already up to date' })).toBeVisible();
  });

  test('names the invalid field of a line', async () => {
    await importText(await renderApp({ path: 'data' }), BACKUP.replace('"score":9', '"score":11'));

    expect(await screen.findByRole('alert', { name: /The value of “score”/ })).toBeVisible();
  });

  test.each([
    ['This backup is incomplete', async () => ({ status: 'read', text: BACKUP.slice(0, 500) })],
    [
      'This backup needs a newer Xingyuan',
      async () => ({ status: 'read', text: BACKUP.replace('"version":1', '"version":99') }),
    ],
    ['This is not a Xingyuan backup', async () => ({ status: 'read', text: 'Shopping list' })],
    ['This file is too large', async () => ({ status: 'tooLarge' })],
    ['This file could not be read', () => Promise.reject(new Error('Read failure'))],
  ])('has the message "%s"', async (expectedTitle, pickFile) => {
    const { user, services } = await renderApp({ path: 'data' });
    services.textFiles.pickFile.mockImplementation(pickFile);

    await user.press(screen.getByRole('button', { name: 'Import backup' }));

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeVisible();
  });

  test('shows no message after a cancellation', async () => {
    const { user } = await renderApp({ path: 'data' });

    await user.press(screen.getByRole('button', { name: 'Import backup' }));
    await advanceTime(0);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  describe('when the save fails', () => {
    let app;
    beforeEach(async () => {
      app = await renderApp({ path: 'data' });
      app.services.storage.remainingWriteCount = 3;
      await importText(app, BACKUP);
    });

    test('says that the data is not saved', async () => {
      expect(await screen.findByRole('heading', { name: 'Imported, but not saved' })).toBeVisible();
    });

    test('shows no toast over the sheet', () => {
      expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
    });

    test('shows the toast after the sheet closes', async () => {
      await app.user.press(await screen.findByRole('button', { name: 'Close' }));

      expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
    });

    test('reports a failed "Save again"', async () => {
      await app.user.press(await screen.findByRole('button', { name: 'Save again' }));

      expect(await screen.findByText(/Your latest changes are not saved/)).toBeVisible();
    });

    test('completes after a successful "Save again"', async () => {
      app.services.storage.remainingWriteCount = Infinity;

      await app.user.press(await screen.findByRole('button', { name: 'Save again' }));

      expect(await screen.findByRole('heading', { name: 'Import complete' })).toBeVisible();
      expect(await listEmptyCollections(app)).toEqual([]);
    });
  });
});

describe('clear', () => {
  test.each([
    ['Clear history', ['reads']],
    ['Clear notes', ['notes']],
    ['Clear progress', ['progress', 'scores']],
  ])('"%s" deletes only %j', async (buttonName, expectedCollections) => {
    const app = await renderWithRecords();

    await confirmClear(app, buttonName);

    expect(await listEmptyCollections(app)).toEqual(expectedCollections);
  });

  test('Cancel deletes nothing', async () => {
    const app = await renderWithRecords();
    await app.user.press(screen.getByRole('button', { name: 'Clear notes' }));

    await app.user.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(await listEmptyCollections(app)).toEqual([]);
  });

  test('Undo restores the records', async () => {
    const app = await renderWithRecords();
    await confirmClear(app, 'Clear progress');

    await app.user.press(screen.getByRole('button', { name: 'Undo' }));

    expect(await listEmptyCollections(app)).toEqual([]);
  });

  test('is disabled without records', async () => {
    await renderApp({ path: 'data' });

    expect(screen.getByRole('button', { name: 'Clear notes' })).toBeDisabled();
  });
});

describe('the system search switch', () => {
  test('stores the indexSearch setting', async () => {
    const { readStoredData } = await renderApp({ path: 'data' });

    await setSwitch('Show in system search', true);

    expect(getSetting(await readStoredData(), 'indexSearch')).toBe(true);
  });

  test('is disabled on a device without a search index', async () => {
    await renderApp({ path: 'data', services: { ...createTestServices(), searchIndex: null } });

    expect(screen.getByLabelText('Show in system search')).toBeDisabled();
    expect(screen.getByText('Not available on this device')).toBeVisible();
  });
});
