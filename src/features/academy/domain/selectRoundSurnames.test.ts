import { millisecondsInHour } from 'date-fns/constants';

import { SURNAMES } from '@/catalog/surnames';
import { ACADEMY_MODES } from '@/routes/academyModes';
import { toggleMastered } from '@/user-data/progress';
import { createEmptyUserData } from '@/user-data/userData';
import { getSurnameId } from '@dev/getSurnameId';
import { addKnownCards } from '@dev/studySeeds';

import { locateInClassic } from './locateInClassic';
import { listEligibleSurnames, selectRoundSurnames } from './selectRoundSurnames';
import { createRandom } from '../../../../scripts/handwriting/random';

const NOW = Date.UTC(2027, 0, 8);

function selectSurnames(mode, surnames, { progress } = createEmptyUserData()) {
  const context = { progress, now: NOW, random: createRandom(1) };
  return selectRoundSurnames(mode, listEligibleSurnames(mode, surnames), context);
}

function selectNames(mode, surnames, data) {
  return selectSurnames(mode, surnames, data).map(({ hanzi }) => hanzi);
}

test.each(ACADEMY_MODES)('a %s round has 10 questions', (mode) => {
  expect(selectNames(mode, SURNAMES)).toHaveLength(10);
});

test.each(ACADEMY_MODES)('a %s round of the smallest scope repeats no surname', (mode) => {
  expect(new Set(selectNames(mode, SURNAMES.slice(0, 10))).size).toBe(10);
});

test('only the 504 surnames of the classic are eligible for the chain', () => {
  expect(listEligibleSurnames('chain', SURNAMES)).toHaveLength(504);
});

test('a chain round takes one surname from each line, in the order of the classic', () => {
  const surnames = selectSurnames('chain', SURNAMES.slice(0, 40));

  expect(surnames.map((surname) => locateInClassic(surname).line.lineNumber)).toEqual([
    1, 2, 3, 4, 5, 6, 7, 8, 9, 10,
  ]);
});

test('the most frequent origin is the answer to only two questions of a round', () => {
  const surnames = selectSurnames('origin', SURNAMES.slice(0, 60));

  expect(surnames.filter(({ originTag }) => originTag === 'state')).toHaveLength(2);
});

test('due flashcards come first, the longest overdue at the start', () => {
  const recentData = addKnownCards(createEmptyUserData(), ['赵'], NOW - millisecondsInHour);
  const data = addKnownCards(recentData, ['林'], NOW - 2 * millisecondsInHour);

  expect(selectNames('flashcard', SURNAMES, data).slice(0, 2)).toEqual(['林', '赵']);
});

test('a flashcard that is not yet due follows the unreviewed ones', () => {
  const data = addKnownCards(createEmptyUserData(), ['赵'], NOW);

  expect(selectNames('flashcard', SURNAMES.slice(0, 10), data).at(-1)).toBe('赵');
});

test('a mastered flashcard comes last even after its due time', () => {
  const dueData = addKnownCards(createEmptyUserData(), ['赵'], NOW - millisecondsInHour);
  const data = toggleMastered(dueData, getSurnameId('赵'), NOW);

  expect(selectNames('flashcard', SURNAMES.slice(0, 10), data).at(-1)).toBe('赵');
});
