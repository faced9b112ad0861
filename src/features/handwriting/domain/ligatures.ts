// A ligature is the line that a finger leaves between two strokes when it is not lifted.
import { measureDistance, type Polyline, type Vector } from '@/design-system/drawing/geometry';

const DIRECTION_BIN_COUNT = 16;
const NEIGHBOUR_DIRECTION_BIN_COUNT = 8;
const LENGTH_BIN_COUNT = 4;
const LENGTH_BIN_WIDTH = 0.15;

export const SEGMENT_CONTEXT_COUNT =
  LENGTH_BIN_COUNT * DIRECTION_BIN_COUNT * NEIGHBOUR_DIRECTION_BIN_COUNT ** 2;

function quantizeDirection(start: Vector, end: Vector, binCount: number): number {
  const turns = Math.atan2(end.y - start.y, end.x - start.x) / (2 * Math.PI);
  return Math.round((turns + 1) * binCount) % binCount;
}

/** Encodes an interior segment's length, direction and neighbours' directions as a table index. */
export function computeSegmentContext(stroke: Polyline, segmentIndex: number): number {
  const start = stroke[segmentIndex]!;
  const end = stroke[segmentIndex + 1]!;
  const lengthBin = Math.floor(measureDistance(start, end) / LENGTH_BIN_WIDTH);
  let context = Math.min(LENGTH_BIN_COUNT - 1, lengthBin);
  context *= DIRECTION_BIN_COUNT;
  context += quantizeDirection(start, end, DIRECTION_BIN_COUNT);
  context *= NEIGHBOUR_DIRECTION_BIN_COUNT;
  context += quantizeDirection(stroke[segmentIndex - 1]!, start, NEIGHBOUR_DIRECTION_BIN_COUNT);
  context *= NEIGHBOUR_DIRECTION_BIN_COUNT;
  context += quantizeDirection(end, stroke[segmentIndex + 2]!, NEIGHBOUR_DIRECTION_BIN_COUNT);
  return context;
}

/**
 * Returns, for each segment of `strokes` in order, the probability that it belongs to the
 * character rather than to a ligature. `inkTable` holds that probability by segment context.
 */
export function estimateInkProbabilities(
  inkTable: Float32Array,
  strokes: readonly Polyline[],
): number[] {
  const probabilities: number[] = [];
  for (const stroke of strokes) {
    const lastIndex = stroke.length - 2;
    for (let index = 0; index <= lastIndex; index++) {
      const isInterior = index > 0 && index < lastIndex;
      probabilities.push(isInterior ? inkTable[computeSegmentContext(stroke, index)]! : 1);
    }
  }
  return probabilities;
}
