import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { SURNAMES } from '@/catalog/surnames';

import { decodeModel } from './model';

const bytes = readFileSync('scripts/handwriting/recognizer.bin');

function replaceHeaderField(fieldIndex: number, value: number): Uint8Array {
  const copy = Buffer.from(bytes);
  copy.writeUInt32LE(value, fieldIndex * 4);
  return copy;
}

describe('the committed model', () => {
  it('is at most 3 MB', () => {
    expect(bytes.length).toBeLessThanOrEqual(3_000_000);
  });

  it('covers over 9,500 characters', () => {
    expect(decodeModel(bytes).characterCount).toBeGreaterThan(9500);
  });

  it.each(['hanzi', 'traditional'])('covers the %s form of every surname', (form) => {
    const { codePoints } = decodeModel(bytes);
    const characters = SURNAMES.flatMap((surname) => [...surname[form]]);
    expect(
      characters.filter((character) => !codePoints.includes(character.codePointAt(0))),
    ).toEqual([]);
  });
});

describe('decodeModel', () => {
  it('reads bytes at an unaligned offset of their buffer', () => {
    const unalignedBytes = Buffer.concat([Buffer.of(0), bytes]).subarray(1);
    expect(decodeModel(unalignedBytes).embeddingMean).toEqual(decodeModel(bytes).embeddingMean);
  });

  it('splits compound surnames into characters', () => {
    expect([...decodeModel(bytes, ['欧阳', '李']).surnameCharacters]).toEqual(['欧', '阳', '李']);
  });

  it('rejects a file truncated at any length', () => {
    fc.assert(
      fc.property(fc.nat(bytes.length - 1), (length) => {
        expect(() => decodeModel(bytes.subarray(0, length))).toThrow('truncated');
      }),
      { seed: 1, examples: [[0], [bytes.length - 1]] },
    );
  });

  it('rejects a file of another format', () => {
    const html = Buffer.from('<!doctype html><title>Not found</title>');
    expect(() => decodeModel(html)).toThrow('not a handwriting model');
  });

  it('rejects another version', () => {
    expect(() => decodeModel(replaceHeaderField(1, 99))).toThrow('version 99');
  });

  it('rejects a character count that overruns the file', () => {
    expect(() => decodeModel(replaceHeaderField(3, 1_000_000))).toThrow('corrupt');
  });
});
