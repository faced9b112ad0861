/** Canvas coordinates run from 0 to this value, y down, at any size on screen. */
export const CANVAS_EXTENT = 1024;
export const CANVAS_VIEW_BOX = `0 0 ${CANVAS_EXTENT} ${CANVAS_EXTENT}`;

/** A touch position at any scale and offset, with y pointing down. */
export type Point = readonly [x: number, y: number];

/** The internal form of a point: without a JIT, a property read is faster than destructuring. */
export interface Vector {
  readonly x: number;
  readonly y: number;
}

/** A non-empty list of vertices. */
export type Polyline = readonly Vector[];

export function convertToPolyline(points: readonly Point[]): Polyline {
  return points.map((point) => ({ x: point[0], y: point[1] }));
}

export function measureSquaredDistance(start: Vector, end: Vector): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  return deltaX * deltaX + deltaY * deltaY;
}

export function measureDistance(start: Vector, end: Vector): number {
  return Math.sqrt(measureSquaredDistance(start, end));
}

export function measureLength(polyline: Polyline): number {
  let length = 0;
  for (let index = 1; index < polyline.length; index++) {
    length += measureDistance(polyline[index - 1]!, polyline[index]!);
  }
  return length;
}

export function interpolatePoint(start: Vector, end: Vector, fraction: number): Vector {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function computeCentroid(points: Polyline): Vector {
  let sumX = 0;
  let sumY = 0;
  for (let index = 0; index < points.length; index++) {
    sumX += points[index]!.x;
    sumY += points[index]!.y;
  }
  return { x: sumX / points.length, y: sumY / points.length };
}

/** Returns `pointCount` equidistant points along a polyline of two or more vertices. */
export function resamplePolyline(polyline: Polyline, pointCount: number): Polyline {
  const spacing = measureLength(polyline) / (pointCount - 1);
  const points: Vector[] = [];
  let endIndex = 1;
  let segmentLength = measureDistance(polyline[0]!, polyline[1]!);
  for (let offset = 0; points.length < pointCount; offset += spacing) {
    while (offset > segmentLength && endIndex < polyline.length - 1) {
      offset -= segmentLength;
      endIndex++;
      segmentLength = measureDistance(polyline[endIndex - 1]!, polyline[endIndex]!);
    }
    const fraction = offset / (segmentLength || 1);
    points.push(interpolatePoint(polyline[endIndex - 1]!, polyline[endIndex]!, fraction));
  }
  return points;
}

function measureSquaredDistanceToSegment(point: Vector, start: Vector, end: Vector): number {
  const segmentX = end.x - start.x;
  const segmentY = end.y - start.y;
  const offsetX = point.x - start.x;
  const offsetY = point.y - start.y;
  const projection =
    (offsetX * segmentX + offsetY * segmentY) / (segmentX * segmentX + segmentY * segmentY || 1);
  const fraction = Math.min(1, Math.max(0, projection));
  const deltaX = offsetX - segmentX * fraction;
  const deltaY = offsetY - segmentY * fraction;
  return deltaX * deltaX + deltaY * deltaY;
}

/** Bounds the otherwise quadratic time of `findCorners` on a zigzag polyline. */
const MAX_SPLIT_DEPTH = 20;

/** Returns the interior vertices that the Ramer-Douglas-Peucker algorithm keeps. */
function findCorners(polyline: Polyline, tolerance: number, depth = 0): Vector[] {
  if (depth === MAX_SPLIT_DEPTH) return [];
  const start = polyline[0]!;
  const end = polyline[polyline.length - 1]!;
  let cornerIndex = -1;
  let maxSquaredDistance = tolerance * tolerance;
  for (let index = 1; index < polyline.length - 1; index++) {
    const squaredDistance = measureSquaredDistanceToSegment(polyline[index]!, start, end);
    if (squaredDistance > maxSquaredDistance) {
      maxSquaredDistance = squaredDistance;
      cornerIndex = index;
    }
  }
  if (cornerIndex < 0) return [];
  return [
    ...findCorners(polyline.slice(0, cornerIndex + 1), tolerance, depth + 1),
    polyline[cornerIndex]!,
    ...findCorners(polyline.slice(cornerIndex), tolerance, depth + 1),
  ];
}

/** Reduces `polyline` to its endpoints and the corners that deviate by more than `tolerance`. */
export function simplifyPolyline(polyline: Polyline, tolerance: number): Polyline {
  const corners = findCorners(polyline, tolerance);
  const end = polyline[polyline.length - 1]!;
  const vertices = [polyline[0]!];
  // Ramer-Douglas-Peucker can split a straight run that is parallel to the chord; merge it again.
  corners.forEach((corner, index) => {
    const previous = vertices[vertices.length - 1]!;
    const next = corners[index + 1] ?? end;
    if (measureSquaredDistanceToSegment(corner, previous, next) > tolerance * tolerance) {
      vertices.push(corner);
    }
  });
  return [...vertices, end];
}
