import {
  computeCentroid,
  resamplePolyline,
  type Polyline,
  type Vector,
} from '@/design-system/drawing/geometry';

// How much curvature counts in a comparison, relative to the chord.
const BEND_SCALE = 2;
const TWIST_SCALE = 0.8;

const ZERO_VECTOR: Vector = { x: 0, y: 0 };

/** A curve in four vectors. Reversing the curve only negates `chord` and `twist`. */
export interface SpanShape {
  readonly centroid: Vector;
  /** From the first point to the last. */
  readonly chord: Vector;
  /** The C-shaped deviation from the chord. */
  readonly bend: Vector;
  /** The S-shaped deviation from the chord. */
  readonly twist: Vector;
  /** The Euclidean norm of `chord`, `bend` and `twist` together. */
  readonly norm: number;
}

export function createShape(
  centroid: Vector,
  chord: Vector,
  bend: Vector,
  twist: Vector,
): SpanShape {
  const norm = Math.hypot(chord.x, chord.y, bend.x, bend.y, twist.x, twist.y);
  return { centroid, chord, bend, twist, norm };
}

export function describeShape(polyline: Polyline): SpanShape {
  const start = polyline[0]!;
  const end = polyline[polyline.length - 1]!;
  const chord = { x: end.x - start.x, y: end.y - start.y };
  const chordCenter = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
  if (polyline.length === 2) return createShape(chordCenter, chord, ZERO_VECTOR, ZERO_VECTOR);

  const quartiles = resamplePolyline(polyline, 5);
  const bend = {
    x: BEND_SCALE * (quartiles[2]!.x - chordCenter.x),
    y: BEND_SCALE * (quartiles[2]!.y - chordCenter.y),
  };
  const twist = {
    x: TWIST_SCALE * (quartiles[3]!.x - quartiles[1]!.x - chord.x / 2),
    y: TWIST_SCALE * (quartiles[3]!.y - quartiles[1]!.y - chord.y / 2),
  };
  return createShape(computeCentroid(quartiles), chord, bend, twist);
}

/** Returns the inner product of two shapes, in the drawing direction that makes it larger. */
export function correlateShapes(first: SpanShape, second: SpanShape): number {
  const directedProduct =
    first.chord.x * second.chord.x +
    first.chord.y * second.chord.y +
    first.twist.x * second.twist.x +
    first.twist.y * second.twist.y;
  return Math.abs(directedProduct) + first.bend.x * second.bend.x + first.bend.y * second.bend.y;
}
