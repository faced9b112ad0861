import {
  computeCentroid,
  convertToPolyline,
  measureDistance,
  measureLength,
  resamplePolyline,
  type Point,
  type Polyline,
  type Vector,
} from '@/design-system/drawing/geometry';

// Distances are in canvas units; a character spans about 900.
const SAMPLE_COUNT = 12;
const MAX_CENTROID_DISTANCE = 150;
const BASE_SHAPE_TOLERANCE = 45;
const SHAPE_TOLERANCE_PER_LENGTH = 0.06;
const MIN_LENGTH_RATIO = 0.35;
const SHAPE_COST_WEIGHT = 2;
/** Another stroke must fit better by this cost before the drawing is attributed to it. */
const OTHER_STROKE_COST_MARGIN = 35;

export type StrokeMatchResult = 'correct' | 'reversed' | 'incorrect';

interface StrokeShape {
  centroid: Vector;
  /** Equidistant points, relative to the centroid. */
  offsets: Polyline;
  length: number;
}

interface StrokeFit {
  cost: number;
  isReversed: boolean;
  isWithinTolerance: boolean;
}

export function createStrokeShape(stroke: readonly Point[]): StrokeShape {
  // Repeating the last point gives a tap the two vertices that resampling requires.
  const polyline = convertToPolyline([...stroke, stroke.at(-1)!]);
  const points = resamplePolyline(polyline, SAMPLE_COUNT);
  const centroid = computeCentroid(points);
  return {
    centroid,
    offsets: points.map(({ x, y }) => ({ x: x - centroid.x, y: y - centroid.y })),
    length: measureLength(points),
  };
}

function measureMeanDistance(first: Polyline, second: Polyline): number {
  return (
    first.reduce((total, point, index) => total + measureDistance(point, second[index]!), 0) /
    first.length
  );
}

function fitStroke(drawn: StrokeShape, reference: StrokeShape): StrokeFit {
  const centroidDistance = measureDistance(drawn.centroid, reference.centroid);
  const forwardDistance = measureMeanDistance(drawn.offsets, reference.offsets);
  const reversedDistance = measureMeanDistance([...drawn.offsets].reverse(), reference.offsets);
  const shapeDistance = Math.min(forwardDistance, reversedDistance);
  return {
    cost: centroidDistance + SHAPE_COST_WEIGHT * shapeDistance,
    isReversed: reversedDistance < forwardDistance,
    isWithinTolerance:
      centroidDistance <= MAX_CENTROID_DISTANCE &&
      shapeDistance <= BASE_SHAPE_TOLERANCE + SHAPE_TOLERANCE_PER_LENGTH * reference.length &&
      drawn.length >= MIN_LENGTH_RATIO * reference.length,
  };
}

/** Judges `stroke` as an attempt at `references[expectedIndex]`, given each stroke of the character. */
export function matchStroke(
  stroke: readonly Point[],
  references: readonly StrokeShape[],
  expectedIndex: number,
): StrokeMatchResult {
  const drawn = createStrokeShape(stroke);
  const { cost, isReversed, isWithinTolerance } = fitStroke(drawn, references[expectedIndex]!);
  if (!isWithinTolerance) return 'incorrect';
  if (
    references.some(
      (reference) => fitStroke(drawn, reference).cost + OTHER_STROKE_COST_MARGIN < cost,
    )
  )
    return 'incorrect';
  return isReversed ? 'reversed' : 'correct';
}
