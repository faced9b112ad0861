import { measureSquaredDistance, type Vector } from '@/design-system/drawing/geometry';

import type { Span } from './segmentation';

const CELL_SIZE = 0.1;
/** Exceeds the number of columns that a normalised drawing can cover, so cell keys are unique. */
const ROW_STRIDE = 1000;
const SQUARED_SEARCH_RADIUS = 0.23 ** 2;

export type FindNearbySpans = (point: Vector) => readonly Span[];

/** Creates a memoised lookup of the spans near a point's grid cell. */
export function createSpanLookup(spans: readonly Span[]): FindNearbySpans {
  const spansByCell = new Map<number, Span[]>();
  return ({ x, y }) => {
    const column = Math.round(x / CELL_SIZE);
    const row = Math.round(y / CELL_SIZE);
    const cellKey = row * ROW_STRIDE + column;
    let nearbySpans = spansByCell.get(cellKey);
    if (!nearbySpans) {
      const center = { x: column * CELL_SIZE, y: row * CELL_SIZE };
      nearbySpans = spans.filter(
        ({ shape }) => measureSquaredDistance(shape.centroid, center) < SQUARED_SEARCH_RADIUS,
      );
      spansByCell.set(cellKey, nearbySpans);
    }
    return nearbySpans;
  };
}
