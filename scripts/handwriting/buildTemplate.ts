import {
  interpolatePoint,
  measureDistance,
  measureLength,
  simplifyPolyline,
  type Point,
  type Polyline,
  type Vector,
} from '@/design-system/drawing/geometry';
import { computeMoments, normalizeStrokes } from '@/features/handwriting/domain/normalizeStrokes';
import { simplifyStrokes } from '@/features/handwriting/domain/simplifyStrokes';

// Fractions of the character's size.
const MAX_SERIF_LENGTH = 0.085;
const MAX_BEVEL_LENGTH = 0.08;
const TEMPLATE_TOLERANCE = 0.036;

const MAX_SERIF_SHARE = 0.35;

/** The typeface's horizontals rise to the right; most writers keep them closer to level. */
const DESKEW_SHEAR = 0.06;
/** The typeface has a tight centre and long outer strokes; writers space strokes more evenly. */
const EDGE_COMPRESSION = 1.5;

/** Removes the short diagonal with which a brush, but not a finger, enters a stroke. */
function removeEntrySerif(stroke: Polyline): Polyline {
  const maxLength = Math.min(MAX_SERIF_LENGTH, MAX_SERIF_SHARE * measureLength(stroke));
  return measureDistance(stroke[0]!, stroke[1]!) < maxLength ? stroke.slice(1) : stroke;
}

/** Merges the two close vertices with which a brush turns a corner. */
function mergeBevels(stroke: Polyline): Polyline {
  const corners: Vector[] = [];
  for (const vertex of stroke.slice(1, -1)) {
    const previous = corners.at(-1);
    if (previous && measureDistance(previous, vertex) < MAX_BEVEL_LENGTH) {
      corners[corners.length - 1] = interpolatePoint(previous, vertex, 0.5);
    } else {
      corners.push(vertex);
    }
  }
  return [stroke[0]!, ...corners, stroke.at(-1)!];
}

function adjustProportions({ x, y }: Vector): Vector {
  return {
    x: Math.atan(EDGE_COMPRESSION * x),
    y: Math.atan(EDGE_COMPRESSION * (y + DESKEW_SHEAR * x)),
  };
}

/** Converts the medians of a brush typeface to the normalised strokes that a finger would draw. */
export function buildTemplate(medians: readonly (readonly Point[])[]): Polyline[] {
  const strokes = simplifyStrokes(medians).map((stroke) =>
    simplifyPolyline(mergeBevels(removeEntrySerif(stroke)), TEMPLATE_TOLERANCE),
  );
  const { mean } = computeMoments(strokes);
  return normalizeStrokes(
    strokes.map((stroke) =>
      stroke.map(({ x, y }) => adjustProportions({ x: x - mean.x, y: y - mean.y })),
    ),
  );
}
