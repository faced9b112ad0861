import fs from 'node:fs';

import { create as parseFont, type Font } from 'fontkit';

/** Returns the path of a Noto font. `suffix` is `SC`, `TC`, or empty for the Latin font. */
export function getNotoFontFile(style: 'Serif' | 'Sans', suffix: string, weight: string): string {
  const packageName = ['noto', style, suffix].filter(Boolean).join('-').toLowerCase();
  return `node_modules/@expo-google-fonts/${packageName}/${weight}/Noto${style}${suffix}_${weight}.ttf`;
}

export function readFont(file: string): Font {
  return parseFont(fs.readFileSync(file)) as Font;
}
