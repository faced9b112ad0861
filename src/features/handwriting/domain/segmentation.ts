import { measureDistance, measureLength, type Polyline } from '@/design-system/drawing/geometry';

import { describeShape, type SpanShape } from './spanShape';

// Limits on a span that is only part of a stroke. They keep the span count linear.
const MAX_PARTIAL_SPAN_SEGMENT_COUNT = 3;
const MAX_PARTIAL_SPAN_LENGTH = 1.6;

/** The weight of a stroke apart from its length, so that a missing dot counts. */
const STROKE_BASE_WEIGHT = 0.25;

export interface Segment {
  readonly strokeIndex: number;
  /** The segment's length plus its share of `STROKE_BASE_WEIGHT`. */
  readonly weight: number;
}

/** Consecutive segments of one stroke, from `startIndex` up to but excluding `endIndex`. */
export interface Span {
  readonly startIndex: number;
  readonly endIndex: number;
  /** How many of the span's two ends lie inside the stroke: 0 for a whole stroke. */
  readonly cutCount: number;
  readonly weight: number;
  readonly shape: SpanShape;
}

export interface Segmentation {
  readonly segments: readonly Segment[];
  readonly spans: readonly Span[];
}

/**
 * Lists the segments of `strokes` and the overlapping spans that they form. Matching spans rather
 * than strokes lets a writer join several strokes, or lift the finger at a corner.
 */
export function segmentStrokes(strokes: readonly Polyline[]): Segmentation {
  const segments: Segment[] = [];
  const spans: Span[] = [];
  strokes.forEach((stroke, strokeIndex) => {
    const segmentOffset = segments.length;
    const segmentCount = stroke.length - 1;
    const weightPerLength = 1 + STROKE_BASE_WEIGHT / measureLength(stroke);
    for (let start = 0; start < segmentCount; start++) {
      let length = 0;
      for (let end = start + 1; end <= segmentCount; end++) {
        length += measureDistance(stroke[end - 1]!, stroke[end]!);
        const weight = length * weightPerLength;
        if (end === start + 1) segments.push({ strokeIndex, weight });
        const cutCount = Number(start > 0) + Number(end < segmentCount);
        const isLong =
          end - start > MAX_PARTIAL_SPAN_SEGMENT_COUNT || length > MAX_PARTIAL_SPAN_LENGTH;
        if (cutCount > 0 && isLong) continue;
        spans.push({
          startIndex: segmentOffset + start,
          endIndex: segmentOffset + end,
          cutCount,
          weight,
          shape: describeShape(stroke.slice(start, end + 1)),
        });
      }
    }
  });
  return { segments, spans };
}
