import { convertToCanvasPoints } from '@/catalog/glyphGeometry';
import { GLYPH_SHARD_COUNT } from '@/catalog/glyphShards';
import type { Point } from '@/design-system/drawing/geometry';
import { createStrokeShape, matchStroke } from '@/features/tracer/domain/matchStroke';

import { readGlyphShard } from './getCanvasStrokes';
import { createRandom, sampleGaussian, type Random } from '../scripts/handwriting/random';
import { simulateFinger } from '../scripts/handwriting/simulateFinger';

// Standard deviations. On a 350 pt canvas, the offset is about 8 pt on each axis.
const OFFSET_DEVIATION = 24;
const ROTATION_DEVIATION = (6 * Math.PI) / 180;
const SCALE_DEVIATION = 0.12;

type AttemptKind = 'right' | 'reversed' | 'nextStroke' | 'otherStroke';

/** Moves, rotates and scales `stroke` about its centroid. */
function misplaceStroke(stroke: readonly Point[], random: Random): Point[] {
  const { centroid } = createStrokeShape(stroke);
  const angle = sampleGaussian(random, ROTATION_DEVIATION);
  const scale = 1 + sampleGaussian(random, SCALE_DEVIATION);
  const [cosine, sine] = [scale * Math.cos(angle), scale * Math.sin(angle)];
  const centerX = centroid.x + sampleGaussian(random, OFFSET_DEVIATION);
  const centerY = centroid.y + sampleGaussian(random, OFFSET_DEVIATION);
  return stroke.map(([x, y]) => [
    centerX + (x - centroid.x) * cosine - (y - centroid.y) * sine,
    centerY + (x - centroid.x) * sine + (y - centroid.y) * cosine,
  ]);
}

/** Returns the percentage of each kind of noisy attempt that is accepted, over all surname glyphs. */
export function measureTracerAcceptance(seed: number): Record<AttemptKind, number> {
  const random = createRandom(seed);
  const acceptedCounts = { right: 0, reversed: 0, nextStroke: 0, otherStroke: 0 };
  const kinds = Object.keys(acceptedCounts) as AttemptKind[];
  const glyphs = Array.from({ length: GLYPH_SHARD_COUNT }, (_, index) =>
    Object.values(readGlyphShard(index)),
  ).flat();

  for (const { medians } of glyphs) {
    const strokes = medians.map(convertToCanvasPoints);
    const references = strokes.map(createStrokeShape);
    const drawnStrokes = simulateFinger(
      strokes.map((stroke) => misplaceStroke(stroke, random)),
      random,
    );
    for (const [index, stroke] of drawnStrokes.entries()) {
      const otherStrokes = drawnStrokes.filter((other) => other !== stroke);
      const attempts = {
        right: stroke,
        reversed: [...stroke].reverse(),
        nextStroke: otherStrokes[index % otherStrokes.length],
        otherStroke: otherStrokes[Math.floor(random() * otherStrokes.length)],
      };
      for (const kind of kinds) {
        const attempt = attempts[kind];
        if (attempt && matchStroke(attempt, references, index) === 'correct')
          acceptedCounts[kind] += 1;
      }
    }
  }

  const strokeCount = glyphs.flatMap(({ strokes }) => strokes).length;
  return Object.fromEntries(
    kinds.map((kind) => [kind, Number(((100 * acceptedCounts[kind]) / strokeCount).toFixed(2))]),
  ) as Record<AttemptKind, number>;
}
