import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { stringify } from 'yaml';

import { entrySchema } from './entrySchema';
import { loadContent, readYamlFile } from './loadContent';
import { validateContent } from './validateContent';
import { validateFontCoverage } from '../assets/validateFontCoverage';

const content = loadContent('content');
const [zhao, qian] = content.entries;
const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'xingyuan-'));

afterAll(() => fs.rmSync(temporaryDirectory, { recursive: true }));

function validateWithEntryChanges(changes) {
  return validateContent({ ...content, entries: content.entries.with(1, { ...qian, ...changes }) });
}

function createDistribution(provinceGroups, source = qian.sources[0]) {
  return { distribution: [{ period: 'modern', source, provinceGroups }] };
}

const topGroup = { tier: 'top', provinces: ['CN-JS'], share: 0.6 };

test('the committed content is valid', () => {
  expect(validateContent(content)).toEqual([]);
});

test.each([
  ['a figure of another surname', { figures: zhao.figures }, 'figures.0.name.zh'],
  ['an unknown source', { sources: [...qian.sources, 'unknown'] }, 'sources'],
  ['an unknown countedWithId', { countedWithId: 999 }, 'countedWithId'],
  ['a paragraph of another entry', { culturalNote: zhao.culturalNote }, 'culturalNote.zh'],
  ['too few figures for the top 100', { figures: [] }, 'figures'],
  [
    'a share from an unlisted source',
    createDistribution([topGroup], 'unlisted'),
    'distribution.0.source',
  ],
  [
    'a top share above the main share',
    createDistribution([topGroup, { tier: 'main', provinces: ['CN-JS', 'CN-ZJ'], share: 0.5 }]),
    'distribution.0.provinceGroups',
  ],
  [
    'shares above 100%',
    createDistribution([topGroup, { tier: 'secondary', provinces: ['CN-ZJ'], share: 0.5 }]),
    'distribution.0.provinceGroups',
  ],
])('an entry with %s is reported by file and field', (_name, changes, field) => {
  expect(validateWithEntryChanges(changes)[0]).toMatchObject({ file: qian.file, field });
});

test('a missing entry is reported', () => {
  expect(validateContent({ ...content, entries: content.entries.slice(0, -1) })[0]).toMatchObject({
    field: 'entry count',
    message: 'Expected 967, found 966',
  });
});

test('a classic line without four characters is reported', () => {
  const classic = content.classic.with(0, { ...content.classic[0], text: '赵钱孙' });

  expect(validateContent({ ...content, classic })).toMatchObject([
    { file: 'content/classic.yaml', field: '0.text' },
  ]);
});

test('a text without English is reported by file and field', () => {
  const file = path.join(temporaryDirectory, 'entry.yaml');
  fs.writeFileSync(file, stringify({ ...qian, file: undefined, trivia: { zh: qian.trivia.zh } }));

  expect(() => readYamlFile(file, entrySchema)).toThrow(`${file}: trivia.en: `);
});

test('a character outside the fonts is reported by file and field', () => {
  const entries = [{ ...qian, trivia: { zh: '𠀀', en: 'A rare character' } }];

  expect(validateFontCoverage({ ...content, entries }, [], ['𠀀'])).toMatchObject([
    { file: qian.file, field: 'trivia.zh' },
  ]);
});
