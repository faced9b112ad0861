import * as z from 'zod/mini';

import { getFormatVersion, MIGRATIONS, type Migration } from '@/user-data/migrations';
import { insertRecord, parseJson, parseRecord } from '@/user-data/parseRecord';
import { CONTENT_COLLECTIONS } from '@/user-data/records';
import { createEmptyUserData, type MutableUserData, type UserData } from '@/user-data/userData';

import { FOOTER_TYPE, HEADER_TYPE } from './backupFormat';

type LineError =
  | { cause: 'syntax' | 'splitLine' | 'curlyQuotes' | 'encoding' }
  | { cause: 'unknownRecord' | 'duplicate' | 'textBeforeHeader' | 'textAfterEnd' }
  | { cause: 'invalidField'; fieldPath: string }
  | { cause: 'recordCount'; expectedCount: number; actualCount: number };

export type BackupError =
  | { kind: 'empty' | 'utf16' | 'richText' | 'notBackup' | 'newerVersion' | 'truncated' }
  | ({ kind: 'invalidLine'; lineNumber: number } & LineError);

export type BackupParseResult =
  { data: UserData; error?: undefined } | { data?: undefined; error: BackupError };

interface Line {
  /** The index in the file of the line's first character that is not white space. */
  startIndex: number;
  type: string;
  json: string;
}

const NO_BREAK_SPACE = '\u00A0';
const REPLACEMENT_CHARACTER = '\uFFFD';
const RECORD_TYPES: readonly string[] = CONTENT_COLLECTIONS;
const LINE_TYPES = [HEADER_TYPE, ...RECORD_TYPES, FOOTER_TYPE];
/** Android decodes each file as UTF-8, which leaves a NUL between the ASCII characters of UTF-16. */
const UTF_16_HEADER_TYPE = [...HEADER_TYPE].join('\0');
/** The start of an RTF or HTML document. */
const RICH_TEXT_PATTERN = /^(\{\\rtf|<)/;
const CURLY_QUOTE_PATTERN = /[{,:][“”]|[“”][:,}]/;

const headerSchema = z.object({ version: z.int().check(z.gte(1)) });
const footerSchema = z.object({ recordCount: z.int() });

/** Returns a function that returns the next non-blank line. `\s` includes the byte order mark. */
function createLineReader(text: string): () => Line | undefined {
  const linePattern = /(\S+)([^\r\n]*)/g;
  return () => {
    const match = linePattern.exec(text);
    if (!match) return undefined;
    // An export escapes each no-break space, so a literal one is a space that mail has replaced.
    const json = match[2]!.trim().replaceAll(NO_BREAK_SPACE, ' ');
    return { startIndex: match.index, type: match[1]!, json };
  };
}

/** True when `line` could be the start of a valid line. */
function isIncomplete({ type, json }: Line): boolean {
  if (json === '') return LINE_TYPES.some((lineType) => lineType.startsWith(type));
  return LINE_TYPES.includes(type) && /^\{("|$)/.test(json) && parseJson(json) === undefined;
}

function diagnoseSyntaxError({ type, json }: Line): LineError {
  if (LINE_TYPES.includes(type) && !json.includes('}')) return { cause: 'splitLine' };
  return { cause: CURLY_QUOTE_PATTERN.test(json) ? 'curlyQuotes' : 'syntax' };
}

function addRecordLine(
  data: MutableUserData,
  line: Line,
  version: number,
  migrations: readonly Migration[],
): LineError | null {
  const { type, json } = line;
  if (json.includes(REPLACEMENT_CHARACTER)) return { cause: 'encoding' };
  const value = parseJson(json);
  if (value === undefined) return diagnoseSyntaxError(line);

  const result = parseRecord({ collection: type, value }, version, migrations);
  if (!result.isValid) {
    const { fieldPath } = result;
    return fieldPath ? { cause: 'invalidField', fieldPath } : { cause: 'unknownRecord' };
  }
  // A backup holds no tombstone or undo entry, so an import never deletes a record.
  if (!RECORD_TYPES.includes(result.collection)) return { cause: 'unknownRecord' };
  if (data[result.collection].has(result.key)) return { cause: 'duplicate' };
  insertRecord(data, result);
  return null;
}

function validateFooter(line: Line, actualCount: number): LineError | null {
  const expectedCount = footerSchema.safeParse(parseJson(line.json)).data?.recordCount;
  if (expectedCount === undefined) return diagnoseSyntaxError(line);
  return expectedCount === actualCount
    ? null
    : { cause: 'recordCount', expectedCount, actualCount };
}

/** Validates all of `text`, and returns its records or its first error. */
export function parseBackup(
  text: string,
  migrations: readonly Migration[] = MIGRATIONS,
): BackupParseResult {
  const readLine = createLineReader(text);

  function rejectLine(line: Line, lineError: LineError): BackupParseResult {
    const isTruncated = lineError.cause !== 'textAfterEnd' && isIncomplete(line) && !readLine();
    if (isTruncated) return { error: { kind: 'truncated' } };
    const lineNumber = text.slice(0, line.startIndex).split(/\r\n|\r|\n/).length;
    return { error: { kind: 'invalidLine', lineNumber, ...lineError } };
  }

  function rejectFirstLine(line: Line): BackupParseResult {
    if (text.includes(UTF_16_HEADER_TYPE)) return { error: { kind: 'utf16' } };
    if (!text.includes(HEADER_TYPE)) return { error: { kind: 'notBackup' } };
    if (RICH_TEXT_PATTERN.test(line.type)) return { error: { kind: 'richText' } };
    return rejectLine(line, { cause: 'textBeforeHeader' });
  }

  const header = readLine();
  if (!header) return { error: { kind: 'empty' } };
  if (header.type !== HEADER_TYPE) return rejectFirstLine(header);
  const version = headerSchema.safeParse(parseJson(header.json)).data?.version;
  if (version === undefined) return rejectLine(header, diagnoseSyntaxError(header));
  if (version > getFormatVersion(migrations)) return { error: { kind: 'newerVersion' } };

  const data = createEmptyUserData();
  let recordCount = 0;
  let line = readLine();
  while (line && line.type !== FOOTER_TYPE) {
    const lineError = addRecordLine(data, line, version, migrations);
    if (lineError) return rejectLine(line, lineError);
    recordCount += 1;
    line = readLine();
  }

  if (!line) return { error: { kind: 'truncated' } };
  const footerError = validateFooter(line, recordCount);
  if (footerError) return rejectLine(line, footerError);
  const extraLine = readLine();
  return extraLine ? rejectLine(extraLine, { cause: 'textAfterEnd' }) : { data };
}
