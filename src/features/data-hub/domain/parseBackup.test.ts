import * as fc from 'fast-check';

import { CONTENT_COLLECTIONS } from '@/user-data/records';
import { setSetting } from '@/user-data/userData';
import { readBackupFixture } from '@dev/fixtures/readBackupFixture';
import {
  clearCollection,
  EMPTY_DATA,
  listNoteBodies,
  putNote,
  userDataArbitrary,
} from '@dev/testing/userDataBuilders';

import { formatBackup } from './formatBackup';
import { parseBackup } from './parseBackup';

const BACKUP = readBackupFixture(1);
const LINES = BACKUP.trimEnd().split('\n');

function replaceThirdLine(line) {
  return LINES.with(2, line).join('\n');
}

function exportAsUtf8(data) {
  return Buffer.from(formatBackup(data, '1.0.0', 0)).toString();
}

describe('the version 1 fixture', () => {
  test('imports each of its records', () => {
    const { data } = parseBackup(BACKUP);

    expect(Object.fromEntries(CONTENT_COLLECTIONS.map((name) => [name, data[name].size]))).toEqual({
      settings: 25,
      reads: 2,
      lists: 1,
      favourites: 2,
      notes: 2,
      progress: 2,
      marks: 1,
      scores: 1,
      shortlist: 1,
    });
  });

  test('loses no field in an import and export', () => {
    const exportedLines = exportAsUtf8(parseBackup(BACKUP).data).trimEnd().split('\n');

    expect(exportedLines.slice(1)).toEqual(LINES.slice(1));
  });

  test('passes through the migrations of a later version', () => {
    const replaceBody = ({ collection, value }) => ({
      collection,
      value: { ...value, body: 'Migrated' },
    });

    expect(listNoteBodies(parseBackup(BACKUP, [replaceBody]).data)).toEqual([
      'Migrated',
      'Migrated',
    ]);
  });
});

describe('an export', () => {
  test('parses to the exported records', () => {
    fc.assert(
      fc.property(userDataArbitrary, (data) => {
        expect(parseBackup(exportAsUtf8(data)).data).toEqual({ ...data, tombstones: new Map() });
      }),
      { seed: 9, numRuns: 200 },
    );
  });

  test('keeps a note that contains a backup', () => {
    const body = exportAsUtf8(putNote(EMPTY_DATA, 'Inner', 1));

    const { data } = parseBackup(exportAsUtf8(putNote(EMPTY_DATA, body, 1)));

    expect(listNoteBodies(data)).toEqual([body]);
  });

  test.each([
    ['a deleted note', clearCollection(putNote(EMPTY_DATA, 'Note', 1), 'notes', 2)],
    ['a device setting', setSetting(EMPTY_DATA, 'cloudSync', true, 1)],
  ])('omits %s', (_name, data) => {
    expect(exportAsUtf8(data)).toBe(exportAsUtf8(EMPTY_DATA));
  });
});

test.each([
  ['CRLF line ends', BACKUP.replaceAll('\n', '\r\n')],
  ['CR line ends', BACKUP.replaceAll('\n', '\r')],
  ['a byte order mark', `\uFEFF${BACKUP}`],
  ['blank lines', `\n${BACKUP.replaceAll('\n', '\n \n\n')}`],
  ['trailing spaces', BACKUP.replaceAll('\n', ' \t\u00A0\n')],
  ['no-break spaces in place of spaces', BACKUP.replaceAll(' ', '\u00A0')],
  ['indentation', BACKUP.replaceAll('\n', '\n  ')],
  ['no final newline', BACKUP.trimEnd()],
])('a file with %s parses like a clean one', (_name, text) => {
  expect(parseBackup(text)).toEqual({ data: parseBackup(BACKUP).data });
});

test.each([
  ['not a record', { cause: 'syntax' }],
  ['marks {"lineNumber":,"updatedAt":1}', { cause: 'syntax' }],
  ['notes {"id":"a","surn', { cause: 'splitLine' }],
  ['marks {“lineNumber”:1,"updatedAt":1}', { cause: 'curlyQuotes' }],
  ['photos {"id":"a"}', { cause: 'unknownRecord' }],
  ['constructor {}', { cause: 'unknownRecord' }],
  ['notes null', { cause: 'unknownRecord' }],
  ['tombstones {"collection":"notes","key":"a","deletedAt":1}', { cause: 'unknownRecord' }],
  ['marks {"lineNumber":143,"updatedAt":1}', { cause: 'invalidField', fieldPath: 'lineNumber' }],
  ['marks {"lineNumber":1}', { cause: 'invalidField', fieldPath: 'updatedAt' }],
  [
    'settings {"key":"volume","value":1,"updatedAt":1}',
    { cause: 'invalidField', fieldPath: 'key' },
  ],
  [
    'settings {"key":"theme","value":1,"updatedAt":1}',
    { cause: 'invalidField', fieldPath: 'value' },
  ],
  ['lists {"id":"a","name":"\uFFFD","createdAt":1,"updatedAt":1}', { cause: 'encoding' }],
  [LINES[1], { cause: 'duplicate' }],
])('the line %s is rejected with %j', (line, expectedError) => {
  expect(parseBackup(replaceThirdLine(line))).toEqual({
    error: { kind: 'invalidLine', lineNumber: 3, ...expectedError },
  });
});

test('the line number counts blank lines', () => {
  const text = replaceThirdLine('corrupt').replaceAll('\n', '\r\n\r\n');

  expect(parseBackup(text).error.lineNumber).toBe(5);
});

test('a corrupt last line is reported by its number, not as a truncation', () => {
  expect(parseBackup(`${LINES[0]}\n${LINES[1]}\n#corrupt#\n`).error.lineNumber).toBe(3);
});

test('a missing line is detected by the record count', () => {
  expect(parseBackup(replaceThirdLine('')).error).toMatchObject({
    cause: 'recordCount',
    expectedCount: 37,
    actualCount: 36,
  });
});

test('a second backup in the same file is rejected at its first line', () => {
  expect(parseBackup(BACKUP + BACKUP).error).toMatchObject({
    cause: 'textAfterEnd',
    lineNumber: LINES.length + 1,
  });
});

test('a file cut at any position after its signature is truncated', () => {
  const text = exportAsUtf8(putNote(EMPTY_DATA, '李 {"a":1}', 1)).trimEnd();

  for (let length = 'xingyuan-backup'.length; length < text.length; length += 1)
    expect(parseBackup(text.slice(0, length)).error).toEqual({ kind: 'truncated' });
});

test('a newer format version is rejected before its records are read', () => {
  expect(parseBackup('xingyuan-backup {"version":99}\nnew syntax').error.kind).toBe('newerVersion');
});

test.each([
  ['an empty file', '', { kind: 'empty' }],
  ['UTF-16LE', Buffer.from(`\uFEFF${BACKUP}`, 'utf16le').toString(), { kind: 'utf16' }],
  ['UTF-16BE', Buffer.from(`\uFEFF${BACKUP}`, 'utf16le').swap16().toString(), { kind: 'utf16' }],
  ['RTF', `{\\rtf1\\ansi\n\\f0 ${BACKUP.replace(/[{}\\\n]/g, '\\$&')}}`, { kind: 'richText' }],
  ['HTML', `<!DOCTYPE html>\n<pre>${BACKUP}</pre>`, { kind: 'richText' }],
  ['a greeting', `Hello,\n${BACKUP}`, { cause: 'textBeforeHeader', lineNumber: 1 }],
  ['a quoted reply', BACKUP.replace(/^/gm, '> '), { cause: 'textBeforeHeader', lineNumber: 1 }],
  ['a wrapped header', BACKUP.replace(' ', '\n'), { cause: 'splitLine', lineNumber: 1 }],
])('the error for %s names its cause', (_name, text, expectedError) => {
  expect(parseBackup(text).error).toMatchObject(expectedError);
});

test.each(['name,note\n李,text', '{"version":1}', '\uFFFDPNG\r\n'])(
  '%j is not a backup',
  (text) => {
    expect(parseBackup(text).error.kind).toBe('notBackup');
  },
);
