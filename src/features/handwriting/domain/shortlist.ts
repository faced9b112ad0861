import type { Polyline } from '@/design-system/drawing/geometry';

import { extractFeatures } from './features';
import { getCharacter, type RecognizerModel } from './model';
import { searchPrototypes } from './searchPrototypes';

const SHORTLIST_SIZE = 14;

// Terms of a hypothesis's cost, in the units of `matchSpans`.
const PROTOTYPE_DISTANCE_COST = 0.00012;
const STROKE_COUNT_ERROR_COST = 0.09;
const SURNAME_BONUS = 0.4;
const COMMON_CHARACTER_BONUS = 0.28;

/** Caps the stroke count term, as a writer who copies a character may split or merge strokes. */
const MAX_STROKE_COUNT_ERROR = 3;

export interface Hypothesis {
  readonly characterIndex: number;
  readonly cost: number;
}

export function selectBest<Item extends Hypothesis>(
  hypotheses: readonly Item[],
  count: number,
): Item[] {
  return [...hypotheses].sort((first, second) => first.cost - second.cost).slice(0, count);
}

function getPriorBonus(model: RecognizerModel, characterIndex: number): number {
  if (model.surnameCharacters.has(getCharacter(model, characterIndex))) return SURNAME_BONUS;
  return model.commonFlags[characterIndex] ? COMMON_CHARACTER_BONUS : 0;
}

/** Returns the characters whose overall distribution of ink is most like the normalised `strokes`. */
export function buildShortlist(
  model: RecognizerModel,
  strokes: readonly Polyline[],
  inkProbabilities: readonly number[],
): Hypothesis[] {
  const ligatureCount = inkProbabilities.reduce((sum, probability) => sum + 1 - probability, 0);
  const strokeCount = strokes.length + ligatureCount;
  const neighbours = searchPrototypes(model, extractFeatures(strokes, inkProbabilities));
  const hypotheses = neighbours.map(({ index: characterIndex, squaredDistance }) => {
    const strokeCountError = Math.abs(strokeCount - model.strokeCounts[characterIndex]!);
    const cost =
      PROTOTYPE_DISTANCE_COST * squaredDistance +
      STROKE_COUNT_ERROR_COST * Math.min(MAX_STROKE_COUNT_ERROR, strokeCountError) -
      getPriorBonus(model, characterIndex);
    return { characterIndex, cost };
  });
  return selectBest(hypotheses, SHORTLIST_SIZE);
}
