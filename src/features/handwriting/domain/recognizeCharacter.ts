import type { Point, Polyline } from '@/design-system/drawing/geometry';

import { alignTemplate } from './alignTemplate';
import { estimateInkProbabilities } from './ligatures';
import { matchSpans, type Drawing } from './matchSpans';
import { getCharacter, getReading, getTemplate, type Reading, type RecognizerModel } from './model';
import { normalizeStrokes } from './normalizeStrokes';
import { segmentStrokes } from './segmentation';
import { buildShortlist, selectBest, type Hypothesis } from './shortlist';
import { simplifyStrokes } from './simplifyStrokes';
import { createSpanLookup } from './spanLookup';

export interface Candidate {
  readonly character: string;
  readonly reading: Reading;
}

const CANDIDATE_COUNT = 5;
const ALIGNED_TEMPLATE_COUNT = 7;
/** A template whose cost exceeds the lowest by more than this margin is not aligned. */
const ALIGNMENT_COST_MARGIN = 2;

/** A drawing with more segments skips span matching, which would be slow. */
const MAX_MATCHED_SEGMENT_COUNT = 80;

function createDrawing(strokes: readonly Polyline[], inkProbabilities: readonly number[]): Drawing {
  const { segments, spans } = segmentStrokes(strokes);
  return { segments, inkProbabilities, findNearbySpans: createSpanLookup(spans) };
}

/** Matches `drawing` with every shortlisted template, then aligns and rematches the best ones. */
function rerankShortlist(
  model: RecognizerModel,
  drawing: Drawing,
  shortlist: readonly Hypothesis[],
): Hypothesis[] {
  const matches = shortlist.map(({ characterIndex, cost: shortlistCost }) => {
    const template = segmentStrokes(getTemplate(model, characterIndex));
    const { pairs, cost } = matchSpans(drawing, template);
    return { characterIndex, template, pairs, shortlistCost, cost: shortlistCost + cost };
  });
  const bestMatches = selectBest(matches, ALIGNED_TEMPLATE_COUNT);
  return bestMatches.map((match) => {
    if (match.cost > bestMatches[0]!.cost + ALIGNMENT_COST_MARGIN) return match;
    const { cost } = matchSpans(drawing, alignTemplate(match.template, match.pairs));
    return { characterIndex: match.characterIndex, cost: match.shortlistCost + cost };
  });
}

/**
 * Returns the five characters most like `strokes` with their everyday readings, best first, or
 * none for an empty drawing. The strokes may have any order, direction, scale and offset.
 */
export function recognizeCharacter(
  model: RecognizerModel,
  strokes: readonly (readonly Point[])[],
): Candidate[] {
  const simplifiedStrokes = simplifyStrokes(strokes);
  if (simplifiedStrokes.length === 0) return [];

  const normalizedStrokes = normalizeStrokes(simplifiedStrokes);
  const inkProbabilities = estimateInkProbabilities(model.inkTable, normalizedStrokes);
  const shortlist = buildShortlist(model, normalizedStrokes, inkProbabilities);
  const exceedsSegmentLimit = inkProbabilities.length > MAX_MATCHED_SEGMENT_COUNT;
  const hypotheses = exceedsSegmentLimit
    ? shortlist
    : rerankShortlist(model, createDrawing(normalizedStrokes, inkProbabilities), shortlist);
  return selectBest(hypotheses, CANDIDATE_COUNT).map(({ characterIndex }) => ({
    character: getCharacter(model, characterIndex),
    reading: getReading(model, characterIndex),
  }));
}
