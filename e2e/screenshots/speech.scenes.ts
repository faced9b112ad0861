import { expect } from '@playwright/test';

import { putRecords } from '@/user-data/userData';
import { getSurnameId } from '@dev/getSurnameId';

import { defineScenes } from '../support/defineScenes';
import { installFakeVoices } from '../support/installFakeVoices';
import { pressButton } from '../support/userActions';

const LONG_PRESS = { delay: 800 };
const DETAIL = { path: `surname/${getSurnameId('曾')}` };
const RECITE = {
  path: 'recite?line=4',
  addRecords: (data, now) =>
    putRecords(
      data,
      'marks',
      [3, 8, 104].map((lineNumber) => ({ lineNumber })),
      now,
    ),
};

async function startRecitation(page, t) {
  await installFakeVoices(page);
  await pressButton(page, t('speech:play'));
}

async function enableMemorising(page, t) {
  await pressButton(page, t('recite:memorise.title'));
  // click() would scroll the sheet's container, which displaces the sheet.
  await page
    .getByRole('radio', { name: t('recite:memorise.visibility.first') })
    .dispatchEvent('click');
  await page.getByRole('switch', { name: t('recite:memorise.repeatPause') }).dispatchEvent('click');
  await page.getByRole('switch', { name: t('recite:memorise.range') }).dispatchEvent('click');
}

async function startListening(page, t, skipCount) {
  await installFakeVoices(page);
  await pressButton(page, t('detail:action.listen'));
  for (let index = 0; index < skipCount; index += 1)
    await pressButton(page, t('speech:next.paragraph'));
}

function openTextActions(page) {
  return page
    .getByText(/^(曾姓出自|The Zeng come)/)
    .first()
    .click(LONG_PRESS);
}

defineScenes({
  recite: { ...RECITE, prepareScene: startRecitation },
  'recite-compounds': {
    ...RECITE,
    path: 'recite?line=103',
    settings: { phoneticSystem: 'zhuyin' },
  },
  'recite-end': { path: 'recite?line=142' },
  'recite-scrolled': {
    ...RECITE,
    prepareScene: async (page, t) => {
      await page
        .getByRole('checkbox', { name: t('recite:marks.toggle', { lineNumber: 4 }), exact: true })
        .hover();
      await page.waitForLoadState('networkidle');
      await page.mouse.wheel(0, 9000);
    },
  },
  'recite-memorise': { ...RECITE, prepareScene: enableMemorising },
  'recite-hidden': {
    ...RECITE,
    prepareScene: async (page, t) => {
      await enableMemorising(page, t);
      await pressButton(page, t('common:close'));
      await installFakeVoices(page, 100);
      await pressButton(page, t('speech:play'));
    },
  },
  'recite-silent': {
    path: 'recite?line=104',
    settings: { showPinyin: false },
    prepareScene: async (page, t) => {
      await installFakeVoices(page);
      await page.getByRole('checkbox', { name: t('recite:loopLine') }).click();
      await pressButton(page, t('recite:voice'));
      await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
      await page.getByRole('switch', { name: t('recite:speakLines') }).click();
      await pressButton(page, t('common:close'));
    },
  },
  'recite-marks': {
    ...RECITE,
    prepareScene: (page, t) => pressButton(page, t('recite:marks.title')),
  },
  'recite-marks-empty': {
    path: 'recite',
    prepareScene: (page, t) => pressButton(page, t('recite:marks.title')),
  },
  'recite-line': {
    ...RECITE,
    prepareScene: (page, t) => pressButton(page, t('recite:row.options', { lineNumber: 4 })),
  },
  'recite-line-closing': {
    path: 'recite?line=142',
    prepareScene: (page, t) => pressButton(page, t('recite:row.options', { lineNumber: 142 })),
  },
  'recite-voice': {
    ...RECITE,
    prepareScene: async (page, t) => {
      await installFakeVoices(page);
      await pressButton(page, t('recite:voice'));
    },
  },
  'recite-voice-list': {
    ...RECITE,
    prepareScene: async (page, t) => {
      await installFakeVoices(page);
      await pressButton(page, t('recite:voice'));
      await page.getByRole('button', { name: 'Tingting' }).dispatchEvent('click');
    },
  },
  'recite-no-voice': {
    path: 'recite',
    prepareScene: (page, t) => pressButton(page, t('speech:play')),
  },
  'recite-no-voice-help': {
    ...RECITE,
    prepareScene: async (page, t) => {
      await pressButton(page, t('recite:voice'));
      await page.getByText(t('speech:error.noVoice')).waitFor();
    },
  },
  listen: { ...DETAIL, prepareScene: (page, t) => startListening(page, t, 4) },
  'listen-hall': { ...DETAIL, prepareScene: (page, t) => startListening(page, t, 14) },
  'listen-options': {
    ...DETAIL,
    prepareScene: async (page, t) => {
      await startListening(page, t, 0);
      await page.getByRole('button', { name: t('speech:options') }).click();
    },
  },
  'listen-no-voice': {
    ...DETAIL,
    prepareScene: (page, t) => pressButton(page, t('detail:action.listen')),
  },
  'listen-failed': {
    ...DETAIL,
    prepareScene: async (page, t) => {
      await installFakeVoices(page);
      await page.evaluate(() => {
        speechSynthesis.speak = (utterance) => utterance.onerror();
      });
      await pressButton(page, t('detail:action.listen'));
    },
  },
  'text-actions': { ...DETAIL, prepareScene: openTextActions },
  'text-translation': {
    ...DETAIL,
    prepareScene: async (page, t) => {
      await openTextActions(page);
      await pressButton(page, t('detail:textActions.translate'));
    },
  },
});
