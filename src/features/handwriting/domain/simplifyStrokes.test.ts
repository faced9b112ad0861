import { measureLength, type Point } from '@/design-system/drawing/geometry';

import { simplifyStrokes } from './simplifyStrokes';
import { createRandom } from '../../../../scripts/handwriting/random';
import { simulateFinger } from '../../../../scripts/handwriting/simulateFinger';

const CORNER: Point[] = [
  [100, 100],
  [300, 100],
  [300, 200],
];

describe('simplifyStrokes', () => {
  it('scales a drawing to the unit square, keeping its aspect ratio', () => {
    expect(simplifyStrokes([CORNER])).toEqual([
      [
        { x: 0, y: 0 },
        { x: 1, y: 0 },
        { x: 1, y: 0.5 },
      ],
    ]);
  });

  it('reduces a noisy corner to three vertices', () => {
    const [stroke] = simplifyStrokes(simulateFinger([CORNER], createRandom(1)));
    expect(stroke).toHaveLength(3);
  });

  it('expands a tap to a stroke of positive length', () => {
    const [stroke] = simplifyStrokes([[[5, 5]]]);
    expect(measureLength(stroke!)).toBeGreaterThan(0);
  });

  it('drops non-finite points', () => {
    expect(simplifyStrokes([[...CORNER, [NaN, Infinity]]])).toEqual(simplifyStrokes([CORNER]));
  });

  it('keeps only the first 64 strokes', () => {
    expect(simplifyStrokes(Array.from({ length: 500 }, () => CORNER))).toHaveLength(64);
  });
});
