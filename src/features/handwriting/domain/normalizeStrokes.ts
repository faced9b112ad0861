import { measureDistance, type Polyline, type Vector } from '@/design-system/drawing/geometry';

const STANDARD_DEVIATIONS_PER_UNIT = 4;

/** The share of each axis's variance taken from the other axis, so that 一 stays a thin line. */
const VARIANCE_BLEND = 0.06;

/** Integrates the first and second moments along the segments of `strokes`. */
export function computeMoments(strokes: readonly Polyline[]): { mean: Vector; variance: Vector } {
  let totalLength = 0;
  const sum = { x: 0, y: 0 };
  const squareSum = { x: 0, y: 0 };
  for (const stroke of strokes) {
    for (let index = 1; index < stroke.length; index++) {
      const start = stroke[index - 1]!;
      const end = stroke[index]!;
      const length = measureDistance(start, end);
      totalLength += length;
      sum.x += (length * (start.x + end.x)) / 2;
      sum.y += (length * (start.y + end.y)) / 2;
      squareSum.x += (length * (start.x * start.x + start.x * end.x + end.x * end.x)) / 3;
      squareSum.y += (length * (start.y * start.y + start.y * end.y + end.y * end.y)) / 3;
    }
  }
  const mean = { x: sum.x / totalLength, y: sum.y / totalLength };
  const variance = {
    x: squareSum.x / totalLength - mean.x * mean.x,
    y: squareSum.y / totalLength - mean.y * mean.y,
  };
  return { mean, variance };
}

/**
 * Moment normalisation: centres `strokes` on the origin and scales each axis so that most ink lies
 * in [-0.5, 0.5]. The total length of `strokes` must be positive.
 */
export function normalizeStrokes(strokes: readonly Polyline[]): Polyline[] {
  const { mean, variance } = computeMoments(strokes);
  const varianceShift = VARIANCE_BLEND * (variance.y - variance.x);
  const width = STANDARD_DEVIATIONS_PER_UNIT * Math.sqrt(variance.x + varianceShift);
  const height = STANDARD_DEVIATIONS_PER_UNIT * Math.sqrt(variance.y - varianceShift);
  return strokes.map((stroke) =>
    stroke.map(({ x, y }) => ({ x: (x - mean.x) / width, y: (y - mean.y) / height })),
  );
}
