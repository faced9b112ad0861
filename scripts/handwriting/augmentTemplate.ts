import {
  computeCentroid,
  measureDistance,
  type Polyline,
  type Vector,
} from '@/design-system/drawing/geometry';

import { sampleGaussian, shuffleItems, type Random } from './random';

// Standard deviations, in normalised units or radians.
const VERTEX_JITTER = 0.016;
const STROKE_SHIFT = 0.024;
const STROKE_SCALE = 0.16;
const STROKE_ROTATION = 0.06;
const CHARACTER_ROTATION = 0.07;
const CHARACTER_SHEAR = 0.06;
const CHARACTER_STRETCH = 0.15;
const CHARACTER_WARP = 0.2;

const MAX_HOOK_LENGTH = 0.16;
const HOOK_OMISSION_PROBABILITY = 0.3;
const CURSIVE_PROBABILITY = 0.35;
const CURSIVE_SHUFFLE_PROBABILITY = 0.1;
const JOIN_PROBABILITY = 0.5;

function omitHook(stroke: Polyline, random: Random): Polyline {
  const hasHook =
    stroke.length > 2 && measureDistance(stroke.at(-2)!, stroke.at(-1)!) < MAX_HOOK_LENGTH;
  return hasHook && random() < HOOK_OMISSION_PROBABILITY ? stroke.slice(0, -1) : stroke;
}

function sampleVector(random: Random, standardDeviation: number): Vector {
  return {
    x: sampleGaussian(random, standardDeviation),
    y: sampleGaussian(random, standardDeviation),
  };
}

function perturbStroke(stroke: Polyline, random: Random): Polyline {
  const centroid = computeCentroid(stroke);
  const shift = sampleVector(random, STROKE_SHIFT);
  const scale = Math.exp(sampleGaussian(random, STROKE_SCALE));
  const rotation = sampleGaussian(random, STROKE_ROTATION);
  return stroke.map((vertex) => {
    const x = (vertex.x - centroid.x) * scale;
    const y = (vertex.y - centroid.y) * scale;
    const jitter = sampleVector(random, VERTEX_JITTER);
    return {
      x: centroid.x + shift.x + jitter.x + x - rotation * y,
      y: centroid.y + shift.y + jitter.y + y + rotation * x,
    };
  });
}

/** Applies a quadratic warp, which changes the components' proportions, then a linear transform. */
function warpCharacter(strokes: readonly Polyline[], random: Random): Polyline[] {
  const quadratic = sampleVector(random, CHARACTER_WARP);
  const bilinear = sampleVector(random, CHARACTER_WARP);
  const shear = sampleVector(random, CHARACTER_SHEAR);
  const rotation = sampleGaussian(random, CHARACTER_ROTATION);
  const stretch = Math.exp(sampleGaussian(random, CHARACTER_STRETCH));
  return strokes.map((stroke) =>
    stroke.map((vertex) => {
      const x = vertex.x * (1 + quadratic.x * vertex.x + bilinear.x * vertex.y);
      const y = vertex.y * (1 + quadratic.y * vertex.y + bilinear.y * vertex.x);
      return {
        x: stretch * (x + (shear.x - rotation) * y),
        y: y + (shear.y + rotation) * x,
      };
    }),
  );
}

/** Splits `strokes` into random runs, each of which is drawn without lifting the finger. */
export function groupJoinedStrokes(strokes: readonly Polyline[], random: Random): Polyline[][] {
  const groups: Polyline[][] = [];
  for (const stroke of strokes) {
    const group = groups.at(-1);
    if (group && random() < JOIN_PROBABILITY) group.push(stroke);
    else groups.push([stroke]);
  }
  return groups;
}

/** Varies the geometry of `template`, keeping its strokes separate and in order. */
export function distortTemplate(template: readonly Polyline[], random: Random): Polyline[] {
  const strokes = template.map((stroke) => perturbStroke(omitHook(stroke, random), random));
  return warpCharacter(strokes, random);
}

/** Synthesises one writer's version of `template`, printed or cursive. */
export function augmentTemplate(template: readonly Polyline[], random: Random): Polyline[] {
  const strokes = distortTemplate(template, random);
  if (random() >= CURSIVE_PROBABILITY) return strokes;
  const isShuffled = random() < CURSIVE_SHUFFLE_PROBABILITY;
  const groups = groupJoinedStrokes(isShuffled ? shuffleItems(strokes, random) : strokes, random);
  return groups.map((group) => group.flat());
}
