import type { Surname } from '@/catalog/types';
import type { AcademyMode } from '@/routes/academyModes';
import { getProgress, isDue, type Progress } from '@/user-data/progress';
import { ROUND_LENGTH } from '@/user-data/records';
import type { UserData } from '@/user-data/userData';

import { sampleItems, type Random } from './sampleItems';

const CARD_PRIORITIES = { due: 0, unreviewed: 1, scheduled: 2, mastered: 3 };

interface RoundContext {
  progress: UserData['progress'];
  now: number;
  random: Random;
}

/** Returns the members of `surnames` for which `mode` has a question. */
export function listEligibleSurnames(
  mode: AcademyMode,
  surnames: readonly Surname[],
): readonly Surname[] {
  if (mode === 'chain') return surnames.filter(({ classicIndex }) => classicIndex !== null);
  if (mode === 'origin') return surnames.filter(({ originTag }) => originTag !== 'uncertain');
  return surnames;
}

function getCardPriority(progress: Progress, now: number): number {
  if (progress.state === 'mastered') return CARD_PRIORITIES.mastered;
  if (progress.review === null) return CARD_PRIORITIES.unreviewed;
  return isDue(progress, now) ? CARD_PRIORITIES.due : CARD_PRIORITIES.scheduled;
}

/** A quiz is a random sample. Flashcards are ordered by priority, then due time, then at random. */
export function selectRoundSurnames(
  mode: AcademyMode,
  eligibleSurnames: readonly Surname[],
  { progress, now, random }: RoundContext,
): Surname[] {
  if (mode !== 'flashcard') return sampleItems(eligibleSurnames, random, ROUND_LENGTH);
  return eligibleSurnames
    .map((surname) => {
      const cardProgress = getProgress(progress, surname.id);
      const sortKey = cardProgress.review?.dueAt ?? random();
      return { surname, priority: getCardPriority(cardProgress, now), sortKey };
    })
    .sort((first, second) => first.priority - second.priority || first.sortKey - second.sortKey)
    .slice(0, ROUND_LENGTH)
    .map(({ surname }) => surname);
}
