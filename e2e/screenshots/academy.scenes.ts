import { millisecondsInHour } from 'date-fns/constants';

import { SURNAMES } from '@/catalog/surnames';
import { toggleMastered } from '@/user-data/progress';
import { putRecords } from '@/user-data/userData';
import { getSurnameId } from '@dev/getSurnameId';
import { addKnownCards, createScopeSeed } from '@dev/studySeeds';

import { defineScenes } from '../support/defineScenes';

const OTHER_ROUND_NAMES = [...'赵钱孙李周吴郑王陈'];
/** A chain round follows the order of the classic, in which these are last. */
const OTHER_CHAIN_NAMES = [...'墨哈谯笪年爱阳佟言'];

function addActivity(data, now) {
  const names = SURNAMES.slice(0, 128).map(({ hanzi }) => hanzi);
  const dueData = addKnownCards(data, names.slice(0, 5), now - millisecondsInHour);
  const reviewedData = [2, 4, 8].reduce(
    (result, surnameId) => toggleMastered(result, surnameId, now),
    addKnownCards(dueData, [...names.slice(5), ...names.slice(5)], now),
  );
  const scores = Object.entries({ recognition: 10, pinyin: 8, flashcard: 7 }).map(
    ([mode, score]) => ({ mode, score, at: now }),
  );
  const marks = [{ lineNumber: 3 }, { lineNumber: 7 }];
  return putRecords(putRecords(reviewedData, 'scores', scores, now), 'marks', marks, now);
}

function clickButton(page, name) {
  return page.getByRole('button', { name }).click();
}

/** With `Math.random` fixed at 0, a round follows list order and each first option is correct. */
function createRoundScene(mode, firstName, playRound, settings) {
  const otherNames = mode === 'chain' ? OTHER_CHAIN_NAMES : OTHER_ROUND_NAMES;
  return {
    path: 'academy',
    ...createScopeSeed([firstName, ...otherNames], { settings }),
    prepareScene: async (page, t) => {
      await page.evaluate(() => {
        Math.random = () => 0;
      });
      await clickButton(page, t(`academy:mode.${mode}`));
      await playRound?.(page, t);
    },
  };
}

function createAnswerSequence(optionIndexes) {
  return async (page, t) => {
    for (const [questionIndex, optionIndex] of optionIndexes.entries()) {
      if (questionIndex > 0) await clickButton(page, t('academy:round.next'));
      await page.getByRole('radio').nth(optionIndex).click();
    }
  };
}

defineScenes({
  'study-new': { path: 'study' },
  study: {
    path: 'study',
    addRecords: addActivity,
    settings: { reciteLine: 20, mySurnameId: getSurnameId('陈') },
  },
  academy: { path: 'academy', addRecords: addActivity },
  'academy-scope': {
    path: 'academy',
    addRecords: addActivity,
    prepareScene: (page, t) => clickButton(page, t('academy:scope.label')),
  },
  'academy-too-small': { path: 'academy', ...createScopeSeed(['陈', '林']) },
  'round-too-small': { path: 'academy/chain', ...createScopeSeed(['陈', '林']) },
  'round-unavailable': {
    path: 'academy',
    prepareScene: async (page, t) => {
      await page.route(/distractorIndex/, (route) => route.abort());
      await clickButton(page, t('academy:mode.pinyin'));
    },
  },
  'round-recognition': createRoundScene('recognition', '杨'),
  'round-recognition-answered': createRoundScene('recognition', '杨', createAnswerSequence([1])),
  'round-zhuyin': createRoundScene('recognition', '长孙', undefined, { phoneticSystem: 'zhuyin' }),
  'round-pinyin': createRoundScene('pinyin', '单', createAnswerSequence([1])),
  'round-compound': createRoundScene('pinyin', '长孙', createAnswerSequence([1])),
  'round-chain': createRoundScene('chain', '欧阳'),
  'round-chain-answered': createRoundScene('chain', '韩', createAnswerSequence([2])),
  'round-origin': createRoundScene('origin', '司马', createAnswerSequence([0, 1, 0])),
  'round-card-front': createRoundScene('flashcard', '欧阳'),
  'round-card-back': createRoundScene('flashcard', '林', (page, t) =>
    clickButton(page, t('academy:flashcard.flip')),
  ),
  'round-result': createRoundScene('pinyin', '单', async (page, t) => {
    await createAnswerSequence([1, 0, 0, 0, 0, 0, 0, 2, 0, 0])(page, t);
    await clickButton(page, t('academy:round.finish'));
  }),
  'progress-empty': { path: 'progress' },
  'progress-none-mastered': {
    path: 'progress',
    addRecords: (data, now) => addKnownCards(data, OTHER_ROUND_NAMES, now),
    prepareScene: (page, t) =>
      page.getByRole('radio', { name: t('academy:progress.filter.mastered') }).click(),
  },
  progress: { path: 'progress', addRecords: addActivity },
});
