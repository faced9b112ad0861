import { measureSquaredDistance } from '@/design-system/drawing/geometry';

import type { Segment, Segmentation, Span } from './segmentation';
import type { FindNearbySpans } from './spanLookup';
import { correlateShapes } from './spanShape';

// Spans that differ beyond these limits are never paired.
const MAX_NORM_DIFFERENCE = 0.35;
const MIN_SHAPE_COSINE = 0.4;

// Costs per unit of weight. An unmatched segment costs 1, apart from the discounts below.
const POSITION_COST = 28;
const SHAPE_COST = 1.1;
const DIRECTION_COST = 1.5;
const MAX_PAIR_COST = 1.8;

// Costs per unit of weight of an unmatched input segment that bridges two matched segments of its
// stroke, that has the shape of a ligature, or both.
const BRIDGING_INK_COST = 0.6;
const NON_BRIDGING_LIGATURE_COST = 0.6;
const BRIDGING_LIGATURE_COST = 0.06;

// Costs per span end that lies inside a stroke.
const INPUT_CUT_COST = 0.05;
const TEMPLATE_CUT_COST = 0.08;

/** How strongly the greedy assignment prefers one long pair to several short ones. */
const COVERAGE_PREFERENCE = 0.7;

export interface Drawing {
  readonly segments: readonly Segment[];
  /** For each segment, the probability that it is not a ligature. */
  readonly inkProbabilities: readonly number[];
  readonly findNearbySpans: FindNearbySpans;
}

export interface SpanPair {
  readonly inputSpan: Span;
  readonly templateSpan: Span;
  readonly cost: number;
  readonly priority: number;
}

export interface Matching {
  readonly pairs: readonly SpanPair[];
  readonly cost: number;
}

function createPair(inputSpan: Span, templateSpan: Span): SpanPair | null {
  const input = inputSpan.shape;
  const template = templateSpan.shape;
  if (Math.abs(input.norm - template.norm) > MAX_NORM_DIFFERENCE) return null;
  const correlation = correlateShapes(input, template);
  const cosine = correlation / (input.norm * template.norm || 1);
  if (cosine < MIN_SHAPE_COSINE) return null;

  const squaredError = input.norm * input.norm + template.norm * template.norm - 2 * correlation;
  const weight = (inputSpan.weight + templateSpan.weight) / 2;
  const unitCost =
    POSITION_COST * measureSquaredDistance(input.centroid, template.centroid) +
    SHAPE_COST * Math.sqrt(Math.max(0, squaredError)) +
    DIRECTION_COST * (1 - cosine);
  const cost =
    weight * unitCost +
    INPUT_CUT_COST * inputSpan.cutCount +
    TEMPLATE_CUT_COST * templateSpan.cutCount;
  if (cost > MAX_PAIR_COST * weight) return null;
  const priority = COVERAGE_PREFERENCE * templateSpan.weight - cost;
  return { inputSpan, templateSpan, cost, priority };
}

function listCandidatePairs(input: Drawing, template: Segmentation): SpanPair[] {
  const pairs: SpanPair[] = [];
  for (const templateSpan of template.spans) {
    const inputSpans = input.findNearbySpans(templateSpan.shape.centroid);
    for (let index = 0; index < inputSpans.length; index++) {
      const pair = createPair(inputSpans[index]!, templateSpan);
      if (pair) pairs.push(pair);
    }
  }
  return pairs;
}

function isSpanAvailable(span: Span, matchedFlags: readonly boolean[]): boolean {
  for (let index = span.startIndex; index < span.endIndex; index++) {
    if (matchedFlags[index]) return false;
  }
  return true;
}

function isBetweenMatches(
  segments: readonly Segment[],
  matchedFlags: readonly boolean[],
  index: number,
): boolean {
  return (
    matchedFlags[index - 1] === true &&
    matchedFlags[index + 1] === true &&
    segments[index - 1]!.strokeIndex === segments[index + 1]!.strokeIndex
  );
}

/**
 * Greedily pairs input spans with template spans, in any order and direction, using each segment
 * at most once. The cost covers the pairs and the segments left over on both sides.
 */
export function matchSpans(input: Drawing, template: Segmentation): Matching {
  const inputFlags = input.segments.map(() => false);
  const templateFlags = template.segments.map(() => false);
  const candidatePairs = listCandidatePairs(input, template);
  candidatePairs.sort((first, second) => second.priority - first.priority);

  const pairs: SpanPair[] = [];
  let cost = 0;
  for (const pair of candidatePairs) {
    const { inputSpan, templateSpan } = pair;
    if (!isSpanAvailable(inputSpan, inputFlags)) continue;
    if (!isSpanAvailable(templateSpan, templateFlags)) continue;
    inputFlags.fill(true, inputSpan.startIndex, inputSpan.endIndex);
    templateFlags.fill(true, templateSpan.startIndex, templateSpan.endIndex);
    pairs.push(pair);
    cost += pair.cost;
  }

  template.segments.forEach(({ weight }, index) => {
    if (!templateFlags[index]) cost += weight;
  });
  input.segments.forEach(({ weight }, index) => {
    if (inputFlags[index]) return;
    const inkProbability = input.inkProbabilities[index]!;
    const isBridge = isBetweenMatches(input.segments, inputFlags, index);
    const inkCost = isBridge ? BRIDGING_INK_COST : 1;
    const ligatureCost = isBridge ? BRIDGING_LIGATURE_COST : NON_BRIDGING_LIGATURE_COST;
    cost += weight * (inkProbability * inkCost + (1 - inkProbability) * ligatureCost);
  });
  return { pairs, cost };
}
