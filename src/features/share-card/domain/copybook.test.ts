import * as fc from 'fast-check';

import { layOutCopybook } from './copybook';
import { createBounds, getGridBounds } from './geometry';

const BOUNDS = createBounds(0, 0, 900, 900);

function createGlyph(character, strokeCount) {
  return { character, strokes: Array.from({ length: strokeCount }, (_, index) => `M${index} 0`) };
}

test('each step adds one stroke, and a compound restarts at its second character', () => {
  const cells = layOutCopybook([createGlyph('万', 3), createGlyph('丁', 2)], BOUNDS);

  const steps = cells.filter(({ kind }) => kind === 'step');
  expect(steps.map(({ glyph }) => glyph.strokes.length)).toEqual([1, 2, 3, 1, 2]);
});

test('a model and tracings fill the cells after the steps', () => {
  const cells = layOutCopybook([createGlyph('陈', 7)], BOUNDS);

  expect(cells.slice(7).map(({ kind }) => kind)).toEqual(['model', 'tracing']);
});

test('a character without stroke data starts with its model', () => {
  expect(layOutCopybook([createGlyph('鄺', 0)], BOUNDS)[0].kind).toBe('model');
});

test('the grid fits its bounds for any stroke count', () => {
  const side = fc.integer({ min: 600, max: 1300 });
  fc.assert(
    fc.property(fc.nat(40), side, side, (strokeCount, width, height) => {
      const cells = layOutCopybook(
        [createGlyph('爨', strokeCount)],
        createBounds(0, 0, width, height),
      );

      const gridBounds = getGridBounds(cells.map(({ square }) => square));
      expect(Math.round(gridBounds.width)).toBeLessThanOrEqual(width);
      expect(Math.round(gridBounds.height)).toBeLessThanOrEqual(height);
    }),
    { seed: 1 },
  );
});
