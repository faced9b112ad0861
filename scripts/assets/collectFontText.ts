import fs from 'node:fs';

import type { FontText } from './buildFonts';
import { listFiles } from '../listFiles';

/** Returns the characters in `value`, except those under the object keys `excludedKeys`. */
function collectCharacters(value: unknown, excludedKeys: readonly string[] = []): Set<string> {
  return new Set(
    JSON.stringify(value, (key, item: unknown) => (excludedKeys.includes(key) ? undefined : item)),
  );
}

/** Returns the distinct characters of the app's source, which includes each interface text. */
export function readSourceCharacters(): string {
  const files = listFiles('src').filter((file) => /\.tsx?$/.test(file) && !file.includes('.test.'));
  return [...new Set(files.map((file) => fs.readFileSync(file, 'utf8')).join(''))].sort().join('');
}

/** `contentData` is all generated data that contains text; `controlData` is the part in `sansBold`. */
export function collectFontText(contentData: unknown, controlData: unknown): FontText {
  const sourceCharacters = readSourceCharacters();
  return {
    content: {
      simplified: collectCharacters([sourceCharacters, contentData], ['hant', 'enHant']),
      traditional: collectCharacters([sourceCharacters, contentData], ['hans']),
    },
    controls: collectCharacters([sourceCharacters, controlData]),
  };
}
