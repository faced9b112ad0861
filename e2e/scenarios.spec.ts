import { expect, test } from '@playwright/test';

import { chooseFile } from './support/chooseFile';
import { installFakeVoices } from './support/installFakeVoices';
import { readPngSize } from './support/readPngSize';
import {
  closeSheet,
  downloadFile,
  getButton,
  launchApp,
  pressButton,
  selectRadio,
  selectTab,
} from './support/userActions';

const ROUND_LENGTH = 10;
const NOTE_TEXT = 'Grandfather 李松仁\n"plum" 🌸';

// Each scenario starts with empty storage and uses no deep link.
test.describe.configure({ timeout: 240_000 });

async function openSurname(page, query, label) {
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill(query);
  await pressButton(page, label);
}

async function goBack(page, screenCount = 1) {
  for (let index = 0; index < screenCount; index += 1) await pressButton(page, 'Back');
}

/** Plays a round from Home, grades its first `knownCount` cards Known, and returns to Home. */
async function playFlashcardRound(page, knownCount) {
  await pressButton(page, 'Academy');
  await pressButton(page, /^Flashcards/);
  for (let index = 0; index < ROUND_LENGTH; index += 1) {
    await pressButton(page, /Tap to turn over$/);
    await pressButton(page, index < knownCount ? 'Known' : 'Again');
  }
  await expect(page.getByRole('img', { name: `Score ${knownCount} of 10` })).toBeVisible();
  await pressButton(page, 'Leave round');
  await goBack(page);
}

/** Returns the text of each Progress row: the surname, its state and its next review. */
async function readProgressRows(page) {
  await pressButton(page, /^Known \d+/);
  const rows = page.getByRole('button').filter({ hasText: /Known · due|Mastered/ });
  await expect(rows).toHaveCount(ROUND_LENGTH);
  const rowTexts = await rows.allTextContents();
  await goBack(page);
  return rowTexts;
}

test('a heritage reader who knows only "Teoh" reads about it and saves a card', async ({
  page,
}) => {
  await test.step('finds the surname during onboarding', async () => {
    await launchApp(page);
    await pressButton(page, 'Next');
    await selectRadio(page, 'English only');
    await pressButton(page, 'Next');
    await page.getByRole('searchbox').pressSequentially('Teoh');
    await expect(getButton(page, '张 Zhāng')).toContainText('Teoh in Hokkien');
    await pressButton(page, '张 Zhāng');
  });

  await test.step('reads the entry in English', async () => {
    await pressButton(page, 'My surname, Teoh, 张 Zhāng');
    await expect(page.getByText('Teoh Hokkien')).toBeInViewport();
    await expect(page.getByRole('heading', { name: 'Origins' })).toBeVisible();
    await selectTab(page, 'Halls');
    await pressButton(page, '清河郡 Qīnghé');
    await expect(page.getByRole('dialog')).toContainText('Hebei');
    await closeSheet(page);
    await selectTab(page, 'Map');
    await expect(page.getByRole('img', { name: /^Schematic map/ })).toBeInViewport();
  });

  await test.step('saves a card with the family spelling', async () => {
    await pressButton(page, 'Share');
    await expect(page.getByRole('img', { name: /^Card for/ })).toContainText('Teoh');
    expect(readPngSize(await downloadFile(page, 'Save to Photos'))).toEqual([1080, 1350]);
  });
});

test.describe('on a zh-TW device', () => {
  test.use({ locale: 'zh-TW' });

  test('a parent shortlists and shares a name for 歐陽', async ({ page }) => {
    const nameHeadings = page.getByRole('heading', { name: /^歐陽/ });

    await test.step('picks the surname during onboarding', async () => {
      await launchApp(page);
      await pressButton(page, '下一步');
      await selectRadio(page, '僅中文');
      await pressButton(page, '下一步');
      await page.getByRole('searchbox').fill('歐陽');
      await pressButton(page, '歐陽 Ōuyáng');
    });

    await test.step('filters the names', async () => {
      await pressButton(page, '取名');
      await selectRadio(page, '女孩');
      await pressButton(page, '條件');
      await page.getByRole('textbox', { name: '字輩' }).fill('詩');
      await selectRadio(page, '在前');
      await selectRadio(page, '4 個字');
      await pressButton(page, '條件（2）');
      await expect(nameHeadings.first()).toBeVisible();
      await expect(nameHeadings.filter({ hasNotText: /^歐陽詩.$/ })).toHaveCount(0);
    });

    await test.step('shares a name from the shortlist', async () => {
      const fullName = await nameHeadings.first().textContent();
      await pressButton(page, `將${fullName}加入備選`);
      await pressButton(page, '備選名單');
      await expect(nameHeadings).toHaveText([fullName]);
      await pressButton(page, `分享${fullName}`);
      expect(readPngSize(await downloadFile(page, '分享圖片'))).toEqual([1080, 1350]);
    });
  });
});

test('a reciter loops lines 1–8, hides them and resumes the next day', async ({ page }) => {
  await test.step('plays the range once', async () => {
    await launchApp(page);
    await installFakeVoices(page, 200);
    await pressButton(page, 'Skip');
    await pressButton(page, 'Recite');
    await pressButton(page, 'Memorise');
    await page.getByRole('switch', { name: 'Loop a range' }).click();
    for (let lastLine = 4; lastLine < 8; lastLine += 1) await pressButton(page, 'End later');
    await selectRadio(page, '1');
    await closeSheet(page);
    await expect(page.getByText('Lines 1–8 · 1/1')).toBeVisible();
    await pressButton(page, 'Play');
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', 'Line 8');
    await expect(getButton(page, 'Play')).toBeVisible();
  });

  await test.step('reveals a hidden line and marks it', async () => {
    await pressButton(page, 'Memorise');
    await selectRadio(page, 'First character');
    await closeSheet(page);
    await pressButton(page, 'Line 7, 孔, hidden');
    await expect(getButton(page, 'Line 7, 孔曹严华')).toBeVisible();
    await page.getByRole('checkbox', { name: 'Mark line 7', exact: true }).click();
  });

  await test.step('finds the position and the mark after a relaunch', async () => {
    await launchApp(page, '2027-01-09T09:00');
    await selectTab(page, 'Study');
    await pressButton(page, 'Recite, Line 8 of 142');
    await expect(getButton(page, 'Line 8, 金魏陶姜')).toBeInViewport();
    await expect(page.getByRole('checkbox', { name: 'Mark line 7', exact: true })).toBeChecked();
  });
});

test('a learner studies for three days and moves to a new phone', async ({ page, browser }) => {
  await test.step('day 1: a favourite, a note and flashcards', async () => {
    await launchApp(page, '2027-01-08T20:00');
    await pressButton(page, 'Skip');
    await openSurname(page, 'plum', '李 Lǐ');
    await pressButton(page, 'Add to favourites');
    await pressButton(page, 'Note');
    await page.getByRole('textbox', { name: 'My note' }).fill(NOTE_TEXT);
    await goBack(page, 3);
    await playFlashcardRound(page, 8);
    await expect(getButton(page, 'Known 8 / 967, 1-day streak')).toBeVisible();
  });

  await test.step('day 2: the due cards and a mark', async () => {
    await launchApp(page, '2027-01-09T08:00');
    await pressButton(page, /^Daily Surname/);
    await goBack(page);
    await playFlashcardRound(page, 10);
    await pressButton(page, 'Recite');
    await page.getByRole('checkbox', { name: 'Mark line 3', exact: true }).click();
    await goBack(page);
  });

  await test.step('day 3: a shortlisted name', async () => {
    await launchApp(page, '2027-01-10T12:00');
    await pressButton(page, /^Daily Surname/);
    await goBack(page);
    await pressButton(page, 'Naming');
    await pressButton(page, 'Choose a surname');
    await pressButton(page, '李 Lǐ');
    await getButton(page, /to shortlist$/)
      .first()
      .click();
  });
  const expectedName = await page.getByRole('heading', { name: /^李/ }).first().textContent();
  await goBack(page);
  const expectedProgressRows = await readProgressRows(page);

  const newContext = await browser.newContext();
  const newPage = await newContext.newPage();
  await test.step('exports a backup and imports it on the new phone', async () => {
    await selectTab(page, 'Settings');
    await pressButton(page, 'Data Hub');
    const backup = await downloadFile(page, 'Export backup');
    await launchApp(newPage, '2027-01-10T13:00');
    await pressButton(newPage, 'Skip');
    await selectTab(newPage, 'Settings');
    await pressButton(newPage, 'Data Hub');
    await chooseFile(newPage, 'Import backup', backup);
    await expect(newPage.getByRole('heading', { name: 'Import complete' })).toBeVisible();
    await closeSheet(newPage);
    await goBack(newPage);
  });

  await test.step('finds all the data on the new phone', async () => {
    await selectTab(newPage, 'Favourites');
    await expect(getButton(newPage, '李 Lǐ')).toBeVisible();
    await selectTab(newPage, 'Home');
    await expect(getButton(newPage, 'Known 10 / 967, 3-day streak')).toBeVisible();
    expect(await readProgressRows(newPage)).toEqual(expectedProgressRows);
    await pressButton(newPage, 'My notes, 1 note');
    await expect(newPage.getByText(NOTE_TEXT)).toBeVisible();
    await goBack(newPage);
    await pressButton(newPage, 'Academy');
    await expect(getButton(newPage, 'Flashcards, 2 cards due, Best score 10 of 10')).toBeVisible();
    await goBack(newPage);
    await pressButton(newPage, 'Recite');
    await expect(newPage.getByRole('checkbox', { name: 'Mark line 3', exact: true })).toBeChecked();
    await goBack(newPage);
    await pressButton(newPage, 'Naming');
    await pressButton(newPage, 'Shortlist');
    await expect(newPage.getByRole('heading', { name: expectedName })).toBeVisible();
  });
  await newContext.close();
});
