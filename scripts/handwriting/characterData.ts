import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { z } from 'zod';

import { convertToCanvasPoints } from '@/catalog/glyphGeometry';
import type { Point } from '@/design-system/drawing/geometry';

const DATA_DIRECTORY = dirname(require.resolve('hanzi-writer-data/package.json'));

/** The level 1 (frequently used) ranges of GB 2312 and Big5, as two-byte codes. */
const COMMON_CHARACTER_RANGES = [
  { encoding: 'gbk', firstCode: 0xb0a1, lastCode: 0xd7f9, minTrailByte: 0xa1 },
  { encoding: 'big5', firstCode: 0xa440, lastCode: 0xc67e, minTrailByte: 0x40 },
];

const characterFileSchema = z.object({
  medians: z.array(z.array(z.tuple([z.number(), z.number()]))),
});

/** Lists every character of hanzi-writer-data in a fixed order. */
export function listCharacters(): string[] {
  return readdirSync(DATA_DIRECTORY)
    .flatMap((fileName) => /^(.)\.json$/u.exec(fileName)?.[1] ?? [])
    .sort();
}

/** Reads the centre lines of a character's strokes, with y pointing down. */
export function readMedians(character: string): Point[][] {
  const json = readFileSync(join(DATA_DIRECTORY, `${character}.json`), 'utf8');
  const { medians } = characterFileSchema.parse(JSON.parse(json));
  return medians.map(convertToCanvasPoints);
}

export function listCommonCharacters(): Set<string> {
  const characters = new Set<string>();
  for (const { encoding, firstCode, lastCode, minTrailByte } of COMMON_CHARACTER_RANGES) {
    const decoder = new TextDecoder(encoding);
    for (let code = firstCode; code <= lastCode; code++) {
      const trailByte = code & 0xff;
      if (trailByte < minTrailByte) continue;
      characters.add(decoder.decode(Uint8Array.of(code >> 8, trailByte)));
    }
  }
  return characters;
}
