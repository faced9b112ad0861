import type { Surname } from '@/catalog/types';
import type { AcademyMode } from '@/routes/academyModes';
import { getProgress, isDue, type Progress } from '@/user-data/progress';
import { ROUND_LENGTH } from '@/user-data/records';
import type { UserData } from '@/user-data/userData';

import { locateInClassic } from './locateInClassic';
import { sampleItems, type Random } from './sampleItems';

const CARD_PRIORITIES = { due: 0, unreviewed: 1, scheduled: 2, mastered: 3 };
const MAX_QUESTIONS_PER_ORIGIN = 2;

interface SelectionContext {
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

/** Orders the cards by priority, then by due time, then at random. */
function selectFlashcards(
  surnames: readonly Surname[],
  { progress, now, random }: SelectionContext,
): Surname[] {
  return surnames
    .map((surname) => {
      const cardProgress = getProgress(progress, surname.id);
      const sortKey = cardProgress.review?.dueAt ?? random();
      return { surname, priority: getCardPriority(cardProgress, now), sortKey };
    })
    .sort((first, second) => first.priority - second.priority || first.sortKey - second.sortKey)
    .slice(0, ROUND_LENGTH)
    .map(({ surname }) => surname);
}

/** Samples a round that exceeds `maxGroupSize` only if `surnames` has too few groups. */
function sampleAcrossGroups(
  surnames: readonly Surname[],
  getGroupKey: (surname: Surname) => string | number,
  maxGroupSize: number,
  random: Random,
): Surname[] {
  const groupSizes = new Map<string | number, number>();
  const selection: Surname[] = [];
  const overflow: Surname[] = [];
  for (const surname of sampleItems(surnames, random)) {
    const groupKey = getGroupKey(surname);
    const groupSize = (groupSizes.get(groupKey) ?? 0) + 1;
    groupSizes.set(groupKey, groupSize);
    (groupSize <= maxGroupSize ? selection : overflow).push(surname);
    if (selection.length === ROUND_LENGTH) break;
  }
  return [...selection, ...overflow].slice(0, ROUND_LENGTH);
}

export function selectRoundSurnames(
  mode: AcademyMode,
  eligibleSurnames: readonly Surname[],
  context: SelectionContext,
): Surname[] {
  const { random } = context;
  switch (mode) {
    case 'recognition':
    case 'pinyin':
      return sampleItems(eligibleSurnames, random, ROUND_LENGTH);
    case 'flashcard':
      return selectFlashcards(eligibleSurnames, context);
    case 'chain': {
      // A question displays its line and the previous one, which must not hold a later answer.
      const getLineNumber = (surname: Surname): number => locateInClassic(surname).line.lineNumber;
      return sampleAcrossGroups(eligibleSurnames, getLineNumber, 1, random).sort(
        (first, second) => first.id - second.id,
      );
    }
    case 'origin': {
      const getOrigin = ({ originTag }: Surname): string => originTag;
      return sampleAcrossGroups(eligibleSurnames, getOrigin, MAX_QUESTIONS_PER_ORIGIN, random);
    }
  }
}
