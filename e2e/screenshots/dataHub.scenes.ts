import { millisecondsInHour } from 'date-fns/constants';

import { formatBackup } from '@/features/data-hub/domain/formatBackup';
import { parseBackup } from '@/features/data-hub/domain/parseBackup';
import { MANIFEST_KEY } from '@/user-data/persistence/storageLayout';
import { recordRead } from '@/user-data/reads';
import { readBackupFixture } from '@dev/fixtures/readBackupFixture';
import { addProfileRecords, USER_PROFILES } from '@dev/fixtures/userProfiles';
import { getSurnameId } from '@dev/getSurnameId';

import { chooseFile } from '../support/chooseFile';
import { defineScenes } from '../support/defineScenes';

/** Has no settings, which would override those of the variant. */
const BACKUP = formatBackup(
  { ...parseBackup(readBackupFixture(1)).data, settings: new Map() },
  '1.0.0',
  0,
);

const DATA_HUB = {
  path: 'data',
  addRecords: (data, now) => addProfileRecords(data, USER_PROFILES.heavy, now),
};

function addReads(data, now) {
  const reads = [
    ['陈', 0.2],
    ['欧阳', 0.5],
    ['陈', 1],
    ['赵', 1.4],
    ['司马', 1.7],
    ['林', 12.3],
    ['黄', 20.1],
    ['曾', 70.6],
    ['吴', 260],
  ];
  return reads.reduce(
    (result, [characters, ageHours], index) =>
      recordRead(
        result,
        `read-${index}`,
        getSurnameId(characters),
        now - Math.round(ageHours * millisecondsInHour),
      ),
    data,
  );
}

async function importText(page, t, text) {
  await chooseFile(page, t('dataHub:backup.import'), text);
  await page.getByRole('dialog').waitFor();
}

function createImportScene(text) {
  return { ...DATA_HUB, prepareScene: (page, t) => importText(page, t, text) };
}

function scrollToCredits(page, t) {
  return page.getByRole('button', { name: t('dataHub:credits.title') }).scrollIntoViewIfNeeded();
}

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

function simulateFullStorage(page) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Simulated full storage');
    };
  });
}

/** Also sets the device language to that of `t`, which applies when the settings cannot be read. */
async function reloadApp(page, t) {
  await page.addInitScript(
    (language) => Object.defineProperty(navigator, 'languages', { value: [language] }),
    t('common:appName', { returnDetails: true }).usedLng,
  );
  await page.reload();
  await page.getByRole('button').first().waitFor();
}

function createManifestScene(manifestText) {
  return {
    prepareScene: async (page, t) => {
      await page.evaluate((row) => localStorage.setItem(...row), [MANIFEST_KEY, manifestText]);
      await reloadApp(page, t);
    },
  };
}

defineScenes({
  'data-hub': DATA_HUB,
  'data-hub-empty': { path: 'data', prepareScene: scrollToCredits },
  'data-hub-synced': { ...DATA_HUB, settings: { cloudSync: true }, prepareScene: scrollToCredits },
  'data-hub-offline': {
    ...DATA_HUB,
    settings: { cloudSync: true },
    prepareScene: async (page, t) => {
      await page.waitForLoadState('networkidle');
      await page.context().setOffline(true);
      await page.getByText(t('dataHub:sync.failureFootnote')).scrollIntoViewIfNeeded();
    },
  },
  'data-hub-clear': {
    ...DATA_HUB,
    prepareScene: (page, t) => pressButton(page, t('dataHub:clear.progress.label')),
  },
  'import-summary': createImportScene(BACKUP),
  'import-list-limit': {
    ...createImportScene(BACKUP),
    addRecords: (data, now) =>
      addProfileRecords(data, { ...USER_PROFILES.heavy, listCount: 50 }, now),
  },
  'import-invalid-line': createImportScene(BACKUP.replace('"surnameId":412', '"surnameId":0')),
  'import-truncated': createImportScene(BACKUP.slice(0, 300)),
  'import-other-file': createImportScene('Shopping list'),
  'import-unsaved': {
    ...DATA_HUB,
    prepareScene: async (page, t) => {
      await simulateFullStorage(page);
      await importText(page, t, BACKUP);
    },
  },
  history: { path: 'history', addRecords: addReads },
  'history-empty': { path: 'history' },
  credits: { path: 'credits' },
  'credits-sources': {
    path: 'credits',
    prepareScene: (page, t) =>
      page.getByText(t('dataHub:credits.factsOnlyFootnote')).scrollIntoViewIfNeeded(),
  },
  'credits-licence': { path: 'credits', prepareScene: (page) => pressButton(page, 'MIT License') },
  'storage-unreadable': createManifestScene('{'),
  'storage-newer': createManifestScene(
    '{"version":99,"revision":1,"rowKeys":[],"unreadableKeys":[]}',
  ),
  'storage-read-error': {
    prepareScene: async (page, t) => {
      await page.addInitScript(() => {
        Storage.prototype.getItem = () => {
          throw new Error('Simulated read failure');
        };
      });
      await reloadApp(page, t);
    },
  },
  'storage-write-error': {
    ...DATA_HUB,
    prepareScene: async (page, t) => {
      await simulateFullStorage(page);
      await pressButton(page, t('dataHub:clear.notes.label'));
      await pressButton(page, t('dataHub:clear.confirm'));
    },
  },
});
