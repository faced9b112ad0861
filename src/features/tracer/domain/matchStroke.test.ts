import { getCanvasStrokes } from '@dev/getCanvasStrokes';
import { measureTracerAcceptance } from '@dev/measureTracerAcceptance';

import { createStrokeShape, matchStroke } from './matchStroke';

function matchCharacterStroke(stroke, character, expectedIndex) {
  return matchStroke(stroke, getCanvasStrokes(character).map(createStrokeShape), expectedIndex);
}

describe('over all surname glyphs with finger noise', () => {
  const acceptedPercent = measureTracerAcceptance(1);

  test('at least 98% of correct strokes are accepted', () => {
    expect(acceptedPercent.right).toBeGreaterThanOrEqual(98);
  });

  test.each(['reversed', 'nextStroke', 'otherStroke'])(
    'at most 2%% of %s attempts are accepted',
    (name) => {
      expect(acceptedPercent[name]).toBeLessThanOrEqual(2);
    },
  );
});

test.each([2, 3, 6, 7])(
  'short inner stroke %i of 明 is accepted when drawn slightly low',
  (strokeIndex) => {
    const stroke = getCanvasStrokes('明')[strokeIndex].map(([x, y]) => [x, y + 60]);

    expect(matchCharacterStroke(stroke, '明', strokeIndex)).toBe('correct');
  },
);

test('a horizontal in the middle of 国 is accepted only as the middle one', () => {
  const middleStroke = getCanvasStrokes('国')[3];

  const matchResults = [2, 3, 5].map((strokeIndex) =>
    matchCharacterStroke(middleStroke, '国', strokeIndex),
  );

  expect(matchResults).toEqual(['incorrect', 'correct', 'incorrect']);
});

test('a tap on a long stroke is not accepted', () => {
  expect(matchCharacterStroke([getCanvasStrokes('王')[0][2]], '王', 0)).toBe('incorrect');
});

test('stroke 5 of 盖 is the vertical', () => {
  const verticalStroke = [290, 500].map((y) => [480, y]);

  expect(matchCharacterStroke(verticalStroke, '盖', 4)).toBe('correct');
});

test('in 翰, the two strokes of 人 start above each stroke of 羽', () => {
  const startYs = getCanvasStrokes('翰')
    .slice(8)
    .map((stroke) => stroke[0][1]);

  expect(Math.max(...startYs.slice(0, 2))).toBeLessThan(Math.min(...startYs.slice(2)));
});
