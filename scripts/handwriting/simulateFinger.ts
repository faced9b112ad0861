import {
  convertToPolyline,
  measureLength,
  resamplePolyline,
  type Point,
} from '@/design-system/drawing/geometry';

import { sampleGaussian, type Random } from './random';

// Fractions of the drawing's size. On a 300-point drawing: a touch event every 2 points, with
// 1.5 points of sensor noise and about 2.5 points of slow drift.
const POINT_SPACING = 0.007;
const SENSOR_NOISE = 0.005;
const DRIFT_STEP = 0.002;
const DRIFT_RETENTION = 0.97;

function measureRange(values: readonly number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/** Redraws `strokes` with the dense, noisy points of a finger, for tests and benchmarks. */
export function simulateFinger(strokes: readonly (readonly Point[])[], random: Random): Point[][] {
  const points = strokes.flat();
  const size =
    Math.max(measureRange(points.map(([x]) => x)), measureRange(points.map(([, y]) => y))) || 1;
  return strokes.map((stroke) => {
    if (stroke.length < 2) return [...stroke];
    const polyline = convertToPolyline(stroke);
    const pointCount = 2 + Math.floor(measureLength(polyline) / (POINT_SPACING * size));
    let driftX = 0;
    let driftY = 0;
    return resamplePolyline(polyline, pointCount).map(({ x, y }) => {
      driftX = driftX * DRIFT_RETENTION + sampleGaussian(random, DRIFT_STEP * size);
      driftY = driftY * DRIFT_RETENTION + sampleGaussian(random, DRIFT_STEP * size);
      return [
        x + driftX + sampleGaussian(random, SENSOR_NOISE * size),
        y + driftY + sampleGaussian(random, SENSOR_NOISE * size),
      ];
    });
  });
}
