import * as fc from 'fast-check';

import { layOutCopybook } from './copybook';
import { createBounds, getGridBounds } from './geometry';

const BOUNDS = createBounds(0, 0, 900, 900);

function createGlyph(character, strokeCount) {
  return { character, strokes: Array.from({ length: strokeCount }, (_, index) => `M${index} 0`) };
}

function listStepStrokeCounts(glyphs) {
  return layOutCopybook(glyphs, BOUNDS)
    .filter(({ kind }) => kind === 'step')
    .map(({ glyph }) => glyph.strokes.length);
}

test('each step adds one stroke', () => {
  expect(listStepStrokeCounts([createGlyph('万', 3)])).toEqual([1, 2, 3]);
});

test('the steps of a compound restart at its second character', () => {
  expect(listStepStrokeCounts([createGlyph('万', 3), createGlyph('丁', 2)])).toEqual([
    1, 2, 3, 1, 2,
  ]);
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
