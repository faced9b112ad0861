import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import type { Point } from '@/design-system/drawing/geometry';

import { decodeModel } from './model';
import { recognizeCharacter } from './recognizeCharacter';
import { readMedians } from '../../../../scripts/handwriting/characterData';
import { composeMissingCharacters } from '../../../../scripts/handwriting/composedCharacters';
import { createRandom, shuffleItems } from '../../../../scripts/handwriting/random';
import { simulateFinger } from '../../../../scripts/handwriting/simulateFinger';

const bytes = readFileSync('scripts/handwriting/recognizer.bin');
const model = decodeModel(bytes, ['王', '陈', '陳', '欧阳', '龔']);

function listCandidates(strokes: Point[][]): string[] {
  return recognizeCharacter(model, strokes).map(({ character }) => character);
}

function transformPoints(strokes: Point[][], transform: (point: Point) => Point): Point[][] {
  return strokes.map((stroke) => stroke.map(transform));
}

describe.each(['王', '陈', '陳', '欧', '龔', '猫'])(
  'recognizeCharacter ranks %s first',
  (character) => {
    const strokes = readMedians(character);

    it('in the standard stroke order', () => {
      expect(listCandidates(strokes)[0]).toBe(character);
    });

    it('in a random stroke order', () => {
      expect(listCandidates(shuffleItems(strokes, createRandom(1)))[0]).toBe(character);
    });

    it('with every stroke reversed', () => {
      expect(listCandidates(strokes.map((stroke) => [...stroke].reverse()))[0]).toBe(character);
    });

    it('with strokes joined in pairs', () => {
      const joinedStrokes = strokes
        .map((stroke, index) => [...stroke, ...(strokes[index + 1] ?? [])])
        .filter((_, index) => index % 2 === 0);
      expect(listCandidates(joinedStrokes)[0]).toBe(character);
    });

    it('at another scale and offset', () => {
      const movedStrokes = transformPoints(strokes, ([x, y]) => [x / 50 - 300, y / 50 + 700]);
      expect(listCandidates(movedStrokes)[0]).toBe(character);
    });

    it('rotated and stretched', () => {
      const distortedStrokes = transformPoints(strokes, ([x, y]) => [1.3 * x - y / 7, y + x / 7]);
      expect(listCandidates(distortedStrokes)[0]).toBe(character);
    });

    it('from dense, noisy points', () => {
      expect(listCandidates(simulateFinger(strokes, createRandom(1)))[0]).toBe(character);
    });
  },
);

describe('recognizeCharacter', () => {
  it.each([
    ['床', 'chuáng', 'ㄔㄨㄤˊ'],
    ['哟', 'yō', 'ㄧㄛ'],
    ['⺮', '', ''],
  ])('returns %s with the everyday readings "%s" and "%s"', (character, pinyin, zhuyin) => {
    const candidates = recognizeCharacter(model, readMedians(character));
    expect(candidates).toContainEqual({ character, reading: { pinyin, zhuyin } });
  });

  it('recognises 田 with its frame drawn as one loop', () => {
    const frame: Point[] = [
      [0, 0],
      [0, 100],
      [100, 100],
      [100, 0],
      [0, 0],
    ];
    const horizontal: Point[] = [
      [0, 50],
      [100, 50],
    ];
    const vertical = horizontal.map(([x, y]): Point => [y, x]);
    expect(listCandidates([frame, horizontal, vertical])[0]).toBe('田');
  });

  it('recognises the surname characters that hanzi-writer-data lacks', () => {
    for (const [character, medians] of composeMissingCharacters()) {
      expect(listCandidates(medians)[0]).toBe(character);
    }
  });

  it.each(['户', '戶'])('prefers the surname %s to a near-identical character', (surname) => {
    const [candidate] = recognizeCharacter(decodeModel(bytes, [surname]), readMedians('户'));
    expect(candidate?.character).toBe(surname);
  });

  it('prefers a clearly written character to a similar surname', () => {
    expect(listCandidates(readMedians('玉'))[0]).toBe('玉');
  });

  it('returns no candidates for an empty drawing', () => {
    expect(listCandidates([])).toEqual([]);
  });

  it('returns no candidates for strokes without points', () => {
    expect(listCandidates([[], []])).toEqual([]);
  });

  it('reads a tap as a dot stroke', () => {
    expect(listCandidates([[[40, 40]]])[0]).toBe('丶');
  });

  it('reads a horizontal line as 一', () => {
    expect(listCandidates([[0, 100].map((x) => [x, 50])])[0]).toBe('一');
  });

  it('returns five candidates for 500 random strokes', () => {
    const random = createRandom(1);
    const randomStrokes = Array.from({ length: 500 }, () =>
      Array.from({ length: 100 }, (): Point => [random(), random()]),
    );
    expect(listCandidates(randomStrokes)).toHaveLength(5);
  });

  it('returns five distinct candidates for any non-empty drawing', () => {
    const coordinate = fc.oneof(fc.nat(2), fc.double({ min: -1e6, max: 1e6, noNaN: true }));
    const stroke = fc.array(fc.tuple(coordinate, coordinate), { minLength: 1 });
    fc.assert(
      fc.property(fc.array(stroke, { minLength: 1 }), (strokes) => {
        expect(new Set(listCandidates(strokes)).size).toBe(5);
      }),
      { seed: 1 },
    );
  });
});
