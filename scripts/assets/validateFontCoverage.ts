import path from 'node:path';

import type { SurnameDetail } from '@/catalog/types';

import type { Content, ContentIssue } from '../content/loadContent';

/** Returns the path of the first string in `value` that contains `character`. */
function findField(value: unknown, character: string): string[] | undefined {
  if (typeof value === 'string') return value.includes(character) ? [] : undefined;
  for (const [key, item] of Object.entries(value ?? {})) {
    const field = findField(item, character);
    if (field) return [key, ...field];
  }
  return undefined;
}

export function validateFontCoverage(
  content: Content,
  details: readonly SurnameDetail[],
  missingCharacters: readonly string[],
): ContentIssue[] {
  const listFile = path.join(content.directory, 'system-font-characters.yaml');
  return missingCharacters
    .filter((character) => !content.systemFontCharacters.includes(character))
    .map((character) => {
      const message = `"${character}" is neither in the bundled fonts nor in ${listFile}`;
      for (const [index, entry] of content.entries.entries()) {
        const field = findField(entry, character) ?? findField(details[index], character);
        if (field) return { file: entry.file, field: field.join('.'), message };
      }
      return { file: listFile, field: character, message };
    });
}
