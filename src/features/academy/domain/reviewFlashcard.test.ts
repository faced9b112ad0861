import * as fc from 'fast-check';

import { getProgress } from '@/user-data/progress';
import { RECORD_SCHEMAS } from '@/user-data/records';
import { createEmptyUserData, putRecords } from '@/user-data/userData';

import { reviewFlashcard } from './reviewFlashcard';

const NOW = Date.UTC(2027, 0, 8);
const YEAR_MS = 365 * 24 * 3_600_000;
const surnameId = 1;

function createData(state, review = null) {
  return putRecords(createEmptyUserData(), 'progress', [{ surnameId, state, review }], NOW);
}

/** Applies each of `grades` at the time when the card is due. */
function reviewWhenDue(grades, initialData = createEmptyUserData()) {
  const { progress } = grades.reduce((data, isKnown) => {
    const dueAt = getProgress(data.progress, surnameId).review?.dueAt ?? NOW;
    return reviewFlashcard(data, { surnameId, isKnown }, dueAt);
  }, initialData);
  return getProgress(progress, surnameId);
}

function computeIntervalMs(grades) {
  const { dueAt, reviewedAt } = reviewWhenDue(grades).review;
  return dueAt - reviewedAt;
}

test.each([
  ['Known', 'new', 'known'],
  ['Known', 'known', 'known'],
  ['Known', 'mastered', 'mastered'],
  ['Again', 'new', 'new'],
  ['Again', 'known', 'new'],
  ['Again', 'mastered', 'mastered'],
])('%s on a %s card leaves it %s', (grade, state, expectedState) => {
  expect(reviewWhenDue([grade === 'Known'], createData(state)).state).toBe(expectedState);
});

test('a long run of Known never sets mastered', () => {
  expect(reviewWhenDue(Array(12).fill(true)).state).toBe('known');
});

test('each Known lengthens the interval', () => {
  expect(computeIntervalMs([true, true, true])).toBeGreaterThan(computeIntervalMs([true, true]));
});

test('Again shortens the interval', () => {
  expect(computeIntervalMs([true, true, false])).toBeLessThan(computeIntervalMs([true, true]));
});

test('an imported card whose stability is below the minimum of ts-fsrs can be reviewed', () => {
  const review = { ...reviewWhenDue([true]).review, stability: 1e-9 };

  expect(reviewWhenDue([true], createData('known', review)).review.reviewCount).toBe(2);
});

test('the record matches its schema after any reviews, even when the clock moves backwards', () => {
  const reviewArbitrary = fc.record({
    isKnown: fc.boolean(),
    now: fc.integer({ min: NOW - YEAR_MS, max: NOW + YEAR_MS }),
  });

  fc.assert(
    fc.property(fc.array(reviewArbitrary, { minLength: 1, maxLength: 30 }), (reviews) => {
      const { progress } = reviews.reduce(
        (data, { isKnown, now }) => reviewFlashcard(data, { surnameId, isKnown }, now),
        createEmptyUserData(),
      );

      expect(
        RECORD_SCHEMAS.progress.safeParse(getProgress(progress, surnameId)).error,
      ).toBeUndefined();
    }),
    { seed: 1 },
  );
});
