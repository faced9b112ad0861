import { screen } from '@testing-library/react-native';

import { UNDO_DURATION_MS } from '@/user-data/undo';
import { readBackupFixture } from '@dev/fixtures/readBackupFixture';
import { confirmClear, exportText, importText } from '@dev/testing/dataHubActions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { listNoteBodies, putNote } from '@dev/testing/userDataBuilders';

const NOTE_BODY = '祖父：李松仁\n\t"颍川堂" 🏮';

function renderDataHub() {
  return renderApp({ path: 'data', addRecords: (data, now) => putNote(data, NOTE_BODY, now) });
}

test('acceptance 8: importing a backup restores cleared notes', async () => {
  const app = await renderDataHub();
  const backup = await exportText(app);
  await confirmClear(app, 'Clear notes');
  await advanceTime(UNDO_DURATION_MS);
  expect(listNoteBodies(await app.readStoredData())).toEqual([]);

  await importText(app, backup);

  expect(await screen.findByRole('heading', { name: 'Import complete' })).toBeVisible();
  expect(listNoteBodies(await app.readStoredData())).toEqual([NOTE_BODY]);
});

test('acceptance 9: a corrupt third line fails the import and changes no data', async () => {
  const app = await renderDataHub();
  const expectedRows = new Map(app.services.storage.rows);

  await importText(app, readBackupFixture(1).split('\n').with(2, 'corrupt').join('\n'));

  expect(await screen.findByRole('heading', { name: 'Import failed at line 3' })).toBeVisible();
  expect(app.services.storage.rows).toEqual(expectedRows);
});
