import { createEmptyCard, fsrs, Rating, S_MIN, State, type Card, type CardInput } from 'ts-fsrs';

import { getProgress, type Progress } from '@/user-data/progress';
import { putRecords, type UserData } from '@/user-data/userData';

type Review = NonNullable<Progress['review']>;

const FSRS_STATES: Record<Review['phase'], State> = {
  learning: State.Learning,
  review: State.Review,
  relearning: State.Relearning,
};

const scheduler = fsrs();

function convertToCard(review: Review, now: number): CardInput {
  return {
    ...createEmptyCard(now),
    state: FSRS_STATES[review.phase],
    due: review.dueAt,
    // ts-fsrs throws on a review in the future or a stability below S_MIN. A changed device clock
    // or an imported record can produce either.
    last_review: Math.min(review.reviewedAt, now),
    stability: Math.max(review.stability, S_MIN),
    difficulty: review.difficulty,
    learning_steps: review.learningStep,
    reps: review.reviewCount,
    lapses: review.lapseCount,
  };
}

function getPhase({ state }: Card): Review['phase'] {
  if (state === State.Review) return 'review';
  return state === State.Relearning ? 'relearning' : 'learning';
}

function scheduleReview(review: Review | null, isKnown: boolean, now: number): Review {
  const previousCard: Card | CardInput = review ? convertToCard(review, now) : createEmptyCard(now);
  const { card } = scheduler.next(previousCard, now, isKnown ? Rating.Good : Rating.Again);
  return {
    phase: getPhase(card),
    dueAt: card.due.getTime(),
    reviewedAt: now,
    stability: card.stability,
    difficulty: card.difficulty,
    learningStep: card.learning_steps,
    reviewCount: card.reps,
    lapseCount: card.lapses,
  };
}

/** Applies Known or Again and schedules the next review. Neither sets nor removes `mastered`. */
export function reviewFlashcard(
  data: UserData,
  { surnameId, isKnown }: { surnameId: number; isKnown: boolean },
  now: number,
): UserData {
  const progress = getProgress(data.progress, surnameId);
  const gradedState = isKnown ? 'known' : 'new';
  const state = progress.state === 'mastered' ? 'mastered' : gradedState;
  const review = scheduleReview(progress.review, isKnown, now);
  return putRecords(data, 'progress', [{ surnameId, state, review }], now);
}
