import fs from 'node:fs';
import path from 'node:path';

import type { Fonts } from './buildFonts';

export const OUTPUT_DIRECTORY = 'assets/generated';

export function writeOutputFile(name: string, data: string | Buffer): void {
  const file = path.join(OUTPUT_DIRECTORY, name);
  fs.mkdirSync(path.dirname(file), { recursive: true });
  // Skipping an unchanged file avoids a rebuild in a running Metro server.
  if (!fs.existsSync(file) || !fs.readFileSync(file).equals(Buffer.from(data)))
    fs.writeFileSync(file, data);
}

/** Writes data that becomes part of the JavaScript bundle. */
export function writeBundledJson(name: string, value: unknown): void {
  writeOutputFile(`${name}.json`, JSON.stringify(value));
}

/** Writes JSON as an asset outside the bundle, and a module `<name>Asset` that references it. */
export function writeAsset(name: string, value: unknown): void {
  writeOutputFile(`${name}.dat`, JSON.stringify(value));
  writeOutputFile(
    `${name}Asset.ts`,
    `export const ${name}Asset: number = require('./${name}.dat');\n`,
  );
}

/** Writes one asset for each value, and a module `<name>Assets` with a getter for each. */
export function writeAssetList(name: string, values: readonly unknown[]): void {
  const getters = values.map((value, index) => {
    writeOutputFile(`${name}/${index}.dat`, JSON.stringify(value));
    return `  () => require('./${name}/${index}.dat'),\n`;
  });
  writeOutputFile(
    `${name}Assets.ts`,
    `export const ${name}Assets: (() => number)[] = [\n${getters.join('')}];\n`,
  );
}

export function writeFonts({ files, simplifiedFontOnlyCharacters }: Fonts): void {
  const properties = Array.from(files, ([family, data]) => {
    writeOutputFile(`fonts/${family}.ttf`, data);
    return `  '${family}': require('./fonts/${family}.ttf'),\n`;
  });
  writeOutputFile(
    'fonts.ts',
    `export const FONT_ASSETS: Record<string, number> = {\n${properties.join('')}};\n` +
      `export const SIMPLIFIED_FONT_ONLY_CHARACTERS = '${simplifiedFontOnlyCharacters}';\n`,
  );
}
