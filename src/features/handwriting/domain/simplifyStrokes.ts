import {
  convertToPolyline,
  measureDistance,
  measureLength,
  simplifyPolyline,
  type Point,
  type Polyline,
} from '@/design-system/drawing/geometry';

/** These two limits bound the work on arbitrary input. No character has this many strokes. */
const MAX_STROKE_COUNT = 64;
const MAX_POINT_COUNT = 700;

// Fractions of the longer side of the drawing's bounding box.
const SMOOTHING_RADIUS = 0.04;
const CORNER_TOLERANCE = 0.022;
const DOT_RADIUS = 0.02;

const MAX_SMOOTHING_OFFSET = 3;

/** Drops non-finite points and empty strokes, and subsamples to about `MAX_POINT_COUNT` points. */
function subsampleStrokes(strokes: readonly (readonly Point[])[]): Polyline[] {
  const pointCount = strokes.reduce((sum, stroke) => sum + stroke.length, 0);
  const stride = Math.ceil(pointCount / MAX_POINT_COUNT);
  return strokes
    .map((stroke) =>
      stroke.filter((_, index) => index % stride === 0 || index === stroke.length - 1),
    )
    .map(convertToPolyline)
    .map((stroke) => stroke.filter(({ x, y }) => Number.isFinite(x) && Number.isFinite(y)))
    .filter((stroke) => stroke.length > 0);
}

function scaleToUnitSquare(strokes: readonly Polyline[]): Polyline[] {
  const points = strokes.flat();
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const left = Math.min(...xValues);
  const top = Math.min(...yValues);
  const size = Math.max(Math.max(...xValues) - left, Math.max(...yValues) - top) || 1;
  return strokes.map((stroke) =>
    stroke.map(({ x, y }) => ({ x: (x - left) / size, y: (y - top) / size })),
  );
}

/** Applies a symmetric moving average to dense points, and leaves sparse points unchanged. */
function smoothStroke(stroke: Polyline): Polyline {
  return stroke.map((point, index) => {
    let sumX = point.x;
    let sumY = point.y;
    let count = 1;
    for (let offset = 1; offset <= MAX_SMOOTHING_OFFSET; offset++) {
      const previous = stroke[index - offset];
      const next = stroke[index + offset];
      if (!previous || measureDistance(point, previous) > SMOOTHING_RADIUS) break;
      if (!next || measureDistance(point, next) > SMOOTHING_RADIUS) break;
      sumX += previous.x + next.x;
      sumY += previous.y + next.y;
      count += 2;
    }
    return { x: sumX / count, y: sumY / count };
  });
}

/** Replaces a tap, which has no orientation, with the short diagonal of a dot stroke (丶). */
function expandTap(stroke: Polyline): Polyline {
  if (measureLength(stroke) >= DOT_RADIUS) return stroke;
  const { x, y } = stroke[0]!;
  return [
    { x: x - DOT_RADIUS, y: y - DOT_RADIUS },
    { x: x + DOT_RADIUS, y: y + DOT_RADIUS },
  ];
}

/** Reduces raw touch points to endpoints and corners. Every returned stroke has a positive length. */
export function simplifyStrokes(strokes: readonly (readonly Point[])[]): Polyline[] {
  return scaleToUnitSquare(subsampleStrokes(strokes.slice(0, MAX_STROKE_COUNT))).map((stroke) =>
    expandTap(simplifyPolyline(smoothStroke(stroke), CORNER_TOLERANCE)),
  );
}
