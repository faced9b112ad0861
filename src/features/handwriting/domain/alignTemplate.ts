import type { Vector } from '@/design-system/drawing/geometry';

import type { SpanPair } from './matchSpans';
import type { Segmentation } from './segmentation';
import { createShape } from './spanShape';

/** Ridge term that pulls the affine transform towards the identity. */
const AFFINE_REGULARIZATION = 0.12;
/** Standard deviation of the Gaussian kernel that smooths the local displacements. */
const WARP_RADIUS = 0.18;
/** Kernel weight given to a displacement of zero. */
const WARP_REGULARIZATION = 0.3;
/** How much a pair's chord counts in the linear fit, relative to its centroid. */
const CHORD_SCALE = 0.5;

interface Displacement {
  readonly origin: Vector;
  readonly offset: Vector;
}

function createDisplacement(origin: Vector, target: Vector): Displacement {
  return { origin, offset: { x: target.x - origin.x, y: target.y - origin.y } };
}

function scaleVector({ x, y }: Vector, factor: number): Vector {
  return { x: x * factor, y: y * factor };
}

function listDisplacements({ inputSpan, templateSpan }: SpanPair): Displacement[] {
  const input = inputSpan.shape;
  const template = templateSpan.shape;
  const direction = Math.sign(input.chord.x * template.chord.x + input.chord.y * template.chord.y);
  return [
    createDisplacement(template.centroid, input.centroid),
    createDisplacement(
      scaleVector(template.chord, CHORD_SCALE),
      scaleVector(input.chord, CHORD_SCALE * direction),
    ),
  ];
}

/**
 * Fits rotation, shear and stretch to `displacements` by ridge regression. Both drawings are
 * centred on the origin, so the transform has no translation.
 */
function fitLinearTransform(displacements: readonly Displacement[]): (point: Vector) => Vector {
  let sumXX = AFFINE_REGULARIZATION;
  let sumYY = AFFINE_REGULARIZATION;
  let sumXY = 0;
  for (const { origin } of displacements) {
    sumXX += origin.x * origin.x;
    sumYY += origin.y * origin.y;
    sumXY += origin.x * origin.y;
  }
  const determinant = sumXX * sumYY - sumXY * sumXY;

  function fitGradient(axis: keyof Vector): Vector {
    let momentX = 0;
    let momentY = 0;
    for (const { origin, offset } of displacements) {
      momentX += origin.x * offset[axis];
      momentY += origin.y * offset[axis];
    }
    return {
      x: (momentX * sumYY - momentY * sumXY) / determinant,
      y: (momentY * sumXX - momentX * sumXY) / determinant,
    };
  }

  const gradientX = fitGradient('x');
  const gradientY = fitGradient('y');
  return ({ x, y }) => ({
    x: x + gradientX.x * x + gradientX.y * y,
    y: y + gradientY.x * x + gradientY.y * y,
  });
}

/** Returns the Gaussian-weighted mean of the `displacements` around `point`. */
function interpolateOffset(displacements: readonly Displacement[], point: Vector): Vector {
  const exponentScale = -1 / (2 * WARP_RADIUS * WARP_RADIUS);
  let totalWeight = WARP_REGULARIZATION;
  let sumX = 0;
  let sumY = 0;
  for (const { origin, offset } of displacements) {
    const deltaX = origin.x - point.x;
    const deltaY = origin.y - point.y;
    const weight = Math.exp((deltaX * deltaX + deltaY * deltaY) * exponentScale);
    totalWeight += weight;
    sumX += weight * offset.x;
    sumY += weight * offset.y;
  }
  return { x: sumX / totalWeight, y: sumY / totalWeight };
}

/**
 * Moves `template` towards the input spans of `pairs`: one linear transform for the writer's slant
 * and proportions, then a smooth local shift for components that sit off their usual position.
 */
export function alignTemplate(template: Segmentation, pairs: readonly SpanPair[]): Segmentation {
  const transformVector = fitLinearTransform(pairs.flatMap(listDisplacements));
  const residuals = pairs.map(({ inputSpan, templateSpan }) =>
    createDisplacement(transformVector(templateSpan.shape.centroid), inputSpan.shape.centroid),
  );
  const spans = template.spans.map((span) => {
    const { centroid, chord, bend, twist } = span.shape;
    const position = transformVector(centroid);
    const offset = interpolateOffset(residuals, position);
    const shape = createShape(
      { x: position.x + offset.x, y: position.y + offset.y },
      transformVector(chord),
      transformVector(bend),
      transformVector(twist),
    );
    return { ...span, shape };
  });
  return { segments: template.segments, spans };
}
