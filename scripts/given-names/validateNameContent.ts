import path from 'node:path';

import { getHomophoneKey } from './getHomophoneKey';
import type { NameContent } from './loadNameContent';
import type { Localizer } from '../content/createLocalizer';
import type { ContentIssue } from '../content/loadContent';

const MIN_NAME_COUNT = 1200;
const MIN_CITED_NAME_COUNT = 400;

function* validateCounts({ directory, names, citations }: NameContent): Generator<ContentIssue> {
  const counts = [
    { field: 'name count', actual: names.length, minimum: MIN_NAME_COUNT },
    {
      field: 'cited name count',
      actual: citations.flatMap((citation) => citation.names).length,
      minimum: MIN_CITED_NAME_COUNT,
    },
  ];
  for (const { field, actual, minimum } of counts) {
    if (actual < minimum)
      yield { file: directory, field, message: `Expected at least ${minimum}, found ${actual}` };
  }
}

function* validateNames({ directory, names, characters }: NameContent): Generator<ContentIssue> {
  const seenTexts = new Set<string>();
  for (const { name, gender, zh, en } of names) {
    const location = { file: path.join(directory, `${gender}.yaml`), field: name };
    for (const text of [name, zh, en]) {
      if (seenTexts.has(text)) yield { ...location, message: `"${text}" occurs in another entry` };
      seenTexts.add(text);
    }

    const homophoneKeys = new Set<string>();
    for (const character of name) {
      const pinyin = characters[character]?.pinyin;
      if (pinyin === undefined) {
        yield { ...location, message: `"${character}" is not in characters.yaml` };
      } else if (homophoneKeys.has(getHomophoneKey(pinyin))) {
        yield { ...location, message: `The syllable "${pinyin}" is repeated` };
      } else {
        homophoneKeys.add(getHomophoneKey(pinyin));
      }
    }
  }
}

function* validateCitations(content: NameContent, localizer: Localizer): Generator<ContentIssue> {
  const file = path.join(content.directory, 'citations.yaml');
  const uncitedNames = new Set(content.names.map(({ name }) => name));
  for (const [index, { source, title, line, names }] of content.citations.entries()) {
    if (!(source in content.sources)) {
      yield { file, field: `${index}.source`, message: `"${source}" is not in sources.yaml` };
    } else if (!(title in content.sources[source]!.titles)) {
      yield { file, field: `${index}.title`, message: `"${title}" is not in sources.yaml` };
    }
    for (const name of names) {
      if (!uncitedNames.has(name)) {
        yield {
          file,
          field: `${index}.names`,
          message: `"${name}" is unknown or already has a citation`,
        };
      }
      uncitedNames.delete(name);
    }

    const traditionalLine = localizer.localizeChinese(line).hant;
    for (const character of new Set(names.join(''))) {
      const traditional = content.characters[character]?.traditional ?? character;
      if (!line.includes(character)) {
        yield { file, field: `${index}.line`, message: `"${line}" lacks "${character}"` };
      } else if (!traditionalLine.includes(traditional)) {
        yield {
          file,
          field: `${index}.line`,
          message: `"${traditionalLine}" lacks "${traditional}"`,
        };
      }
    }
  }
}

export function validateNameContent(content: NameContent, localizer: Localizer): ContentIssue[] {
  return [
    ...validateCounts(content),
    ...validateNames(content),
    ...validateCitations(content, localizer),
  ];
}
