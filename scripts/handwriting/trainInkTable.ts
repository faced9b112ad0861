import type { Polyline } from '@/design-system/drawing/geometry';
import {
  computeSegmentContext,
  SEGMENT_CONTEXT_COUNT,
} from '@/features/handwriting/domain/ligatures';

import { distortTemplate, groupJoinedStrokes } from './augmentTemplate';
import type { Random } from './random';

const INK_SAMPLES_PER_CHARACTER = 10;
const REVERSAL_PROBABILITY = 0.3;
/** Additive smoothing: a context that was never observed counts as ink. */
const INK_PSEUDOCOUNT = 2;

/** Estimates, for each segment context, the probability that the segment is not a ligature. */
export function trainInkTable(templates: readonly Polyline[][], random: Random): Float32Array {
  const inkCounts = new Float32Array(SEGMENT_CONTEXT_COUNT).fill(INK_PSEUDOCOUNT);
  const ligatureCounts = new Float32Array(SEGMENT_CONTEXT_COUNT);

  function countSegments(group: readonly Polyline[]): void {
    const joinedStroke = group.flat();
    const strokeEnds = new Set(group.map((stroke) => stroke.at(-1)));
    for (let index = 1; index < joinedStroke.length - 2; index++) {
      const counts = strokeEnds.has(joinedStroke[index]) ? ligatureCounts : inkCounts;
      counts[computeSegmentContext(joinedStroke, index)]!++;
    }
  }

  for (const template of templates) {
    for (let sample = 0; sample < INK_SAMPLES_PER_CHARACTER; sample++) {
      const strokes = distortTemplate(template, random);
      groupJoinedStrokes(strokes, random).forEach(countSegments);
      for (const stroke of strokes) {
        countSegments([random() < REVERSAL_PROBABILITY ? [...stroke].reverse() : stroke]);
      }
    }
  }
  return inkCounts.map((inkCount, context) => inkCount / (inkCount + ligatureCounts[context]!));
}
