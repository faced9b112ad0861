import { convertToPolyline, measureLength, type Point } from '@/design-system/drawing/geometry';

const BASE_DURATION_MS = 220;
const DURATION_MS_PER_UNIT = 0.6;

export function measureMedianLength(median: readonly Point[]): number {
  return measureLength(convertToPolyline(median));
}

export function getStrokeDurationMs(median: readonly Point[]): number {
  return BASE_DURATION_MS + DURATION_MS_PER_UNIT * measureMedianLength(median);
}
