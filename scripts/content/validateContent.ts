import path from 'node:path';

import { CLASSIC_LINE_COUNT, SURNAME_COUNT } from '@/user-data/settings';

import type { AuthoredText } from './entrySchema';
import type { Content, ContentIssue } from './loadContent';
import { validateEntry } from './validateEntry';

const CLASSIC_SURNAME_COUNT = 504;
const COMPOUND_SURNAME_COUNT = 68;
const CLASSIC_LINE_LENGTH = 4;

function* validateCounts({ directory, entries, classic }: Content): Generator<ContentIssue> {
  const counts: [name: string, field: string, actual: number, expected: number][] = [
    ['surnames', 'entry count', entries.length, SURNAME_COUNT],
    [
      'surnames',
      'compound count',
      entries.filter(({ hanzi }) => hanzi.length > 1).length,
      COMPOUND_SURNAME_COUNT,
    ],
    ['classic.yaml', 'line count', classic.length, CLASSIC_LINE_COUNT],
    [
      'classic.yaml',
      'surname count',
      new Set(classic.flatMap((line) => line.surnameIds)).size,
      CLASSIC_SURNAME_COUNT,
    ],
  ];
  for (const [name, field, actual, expected] of counts) {
    if (actual !== expected) {
      yield {
        file: path.join(directory, name),
        field,
        message: `Expected ${expected}, found ${actual}`,
      };
    }
  }
}

function* validateIds({ entries }: Content): Generator<ContentIssue> {
  const index = entries.findIndex(({ id }, entryIndex) => id !== entryIndex + 1);
  const entry = entries[index];
  if (entry)
    yield { file: entry.file, field: 'id', message: `Expected ${index + 1}, found ${entry.id}` };
}

function* validateCountedWithIds({ entries }: Content): Generator<ContentIssue> {
  for (const { file, countedWithId } of entries) {
    if (countedWithId !== undefined && !entries[countedWithId - 1]?.popRank) {
      yield { file, field: 'countedWithId', message: `No ranked entry has id ${countedWithId}` };
    }
  }
}

function* validateClassic({ directory, entries, classic }: Content): Generator<ContentIssue> {
  const file = path.join(directory, 'classic.yaml');
  for (const [index, { text, surnameIds }] of classic.entries()) {
    const surnameText = surnameIds.map((id) => entries[id - 1]?.hanzi).join('');
    if ([...text].length !== CLASSIC_LINE_LENGTH) {
      yield {
        file,
        field: `${index}.text`,
        message: `Expected ${CLASSIC_LINE_LENGTH} characters in "${text}"`,
      };
    } else if (surnameIds.length > 0 && surnameText !== text) {
      yield {
        file,
        field: `${index}.surnameIds`,
        message: `The surnames spell "${surnameText}", not "${text}"`,
      };
    }
  }
}

function* validateUniqueParagraphs({ entries }: Content): Generator<ContentIssue> {
  const fileByText = new Map<string, string>();
  for (const { file, trivia, culturalNote, origins, migration } of entries) {
    const paragraphs: [field: string, text: AuthoredText][] = [
      ['trivia', trivia],
      ['culturalNote', culturalNote],
      ...origins.map((text, index): [string, AuthoredText] => [`origins.${index}`, text]),
      ...migration.map((text, index): [string, AuthoredText] => [`migration.${index}`, text]),
    ];
    for (const [field, paragraph] of paragraphs) {
      for (const [language, text] of Object.entries(paragraph)) {
        const otherFile = fileByText.get(text);
        if (otherFile)
          yield {
            file,
            field: `${field}.${language}`,
            message: `Repeats a paragraph of ${otherFile}`,
          };
        fileByText.set(text, file);
      }
    }
  }
}

function* validateOccasions({
  directory,
  occasions,
  entries,
  sources,
}: Content): Generator<ContentIssue> {
  const file = path.join(directory, 'occasions.yaml');
  for (const [index, occasion] of occasions.entries()) {
    if (entries.filter(({ hanzi }) => hanzi === occasion.surname).length !== 1) {
      yield {
        file,
        field: `${index}.surname`,
        message: `"${occasion.surname}" must match exactly one entry`,
      };
    }
    for (const sourceId of occasion.sources.filter((id) => !sources.has(id))) {
      yield { file, field: `${index}.sources`, message: `Unknown source id "${sourceId}"` };
    }
  }
}

function* validateOverrides({ directory, traditionalOverrides }: Content): Generator<ContentIssue> {
  for (const [simplified, traditional] of Object.entries(traditionalOverrides)) {
    if ([...simplified].length !== [...traditional].length) {
      yield {
        file: path.join(directory, 'traditional-overrides.yaml'),
        field: simplified,
        message: `"${traditional}" has a different length`,
      };
    }
  }
}

export function validateContent(content: Content): ContentIssue[] {
  const sourceIds = new Set(content.sources.keys());
  return [
    ...validateCounts(content),
    ...validateIds(content),
    ...validateCountedWithIds(content),
    ...content.entries.flatMap((entry) =>
      validateEntry(entry, sourceIds).map((error) => ({ ...error, file: entry.file })),
    ),
    ...validateClassic(content),
    ...validateUniqueParagraphs(content),
    ...validateOccasions(content),
    ...validateOverrides(content),
  ];
}
