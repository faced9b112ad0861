import fs from 'node:fs';

import subsetFont from 'subset-font';

import { CJK_RANGES, getFontFamily, type FontSubset } from '@/design-system/theme/fontSubsets';
import type { FontFace } from '@/design-system/tokens/typography';
import type { Script } from '@/i18n/languages';

import { getNotoFontFile, readFont } from './fontFiles';

export interface FontText {
  /** Each character that the app can display in a script. */
  content: Record<Script, ReadonlySet<string>>;
  /** The characters of buttons and search highlights, which are all that `sansBold` displays. */
  controls: ReadonlySet<string>;
}

export interface Fonts {
  /** Font files, keyed by font family. */
  files: Map<string, Buffer>;
  /** Characters that the traditional script displays but only the SC fonts have. */
  simplifiedFontOnlyCharacters: string;
  missingCharacters: string[];
}

const FACES: Record<FontFace, { style: 'Serif' | 'Sans'; weight: string }> = {
  serif: { style: 'Serif', weight: '400Regular' },
  serifBold: { style: 'Serif', weight: '700Bold' },
  sans: { style: 'Sans', weight: '400Regular' },
  sansBold: { style: 'Sans', weight: '600SemiBold' },
};
const FAMILY_SUFFIXES: Record<FontSubset, string> = {
  latin: '',
  simplified: 'SC',
  traditional: 'TC',
};
const PRINTABLE_ASCII = Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index));
const CJK_PATTERN = new RegExp(`[${CJK_RANGES}]`);

function getSourceFontFile(face: FontFace, subset: FontSubset): string {
  const { style, weight } = FACES[face];
  return getNotoFontFile(style, FAMILY_SUFFIXES[subset], weight);
}

/** Returns the members of `characters` that the serif or the sans font of `subset` lacks. */
function listUnsupportedCharacters(characters: readonly string[], subset: FontSubset): string[] {
  const fonts = (['serif', 'sans'] as const).map((face) =>
    readFont(getSourceFontFile(face, subset)),
  );
  return characters.filter(
    (character) => !fonts.every((font) => font.hasGlyphForCodePoint(character.codePointAt(0)!)),
  );
}

export async function buildFonts({ content, controls }: FontText): Promise<Fonts> {
  const isCjk = (character: string): boolean => CJK_PATTERN.test(character);
  const simplifiedFontOnly = listUnsupportedCharacters(
    [...content.traditional].filter(isCjk),
    'traditional',
  );
  const characters: Record<FontSubset, string[]> = {
    latin: [...PRINTABLE_ASCII, ...content.simplified, ...content.traditional].filter(
      (character) => !isCjk(character),
    ),
    simplified: [...content.simplified, ...simplifiedFontOnly],
    traditional: [...content.traditional],
  };

  const files = new Map<string, Buffer>();
  for (const face of Object.keys(FACES) as FontFace[]) {
    for (const subset of Object.keys(characters) as FontSubset[]) {
      const isControlsOnly = face === 'sansBold' && subset !== 'latin';
      const text = characters[subset]
        .filter((character) => !isControlsOnly || controls.has(character))
        .join('');
      const options = { targetFormat: 'sfnt', noLayoutClosure: subset !== 'latin' } as const;
      files.set(
        getFontFamily(face, subset),
        await subsetFont(fs.readFileSync(getSourceFontFile(face, subset)), text, options),
      );
    }
  }

  return {
    files,
    simplifiedFontOnlyCharacters: simplifiedFontOnly.sort().join(''),
    missingCharacters: [
      ...new Set([
        ...listUnsupportedCharacters(characters.latin, 'latin'),
        ...listUnsupportedCharacters(characters.simplified.filter(isCjk), 'simplified'),
      ]),
    ],
  };
}
