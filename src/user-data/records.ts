import * as z from 'zod/mini';

import { ACADEMY_MODES } from '@/routes/academyModes';

import {
  createIntegerSchema,
  lineNumberSchema,
  SETTING_SCHEMAS,
  surnameIdSchema,
  type SettingKey,
} from './settings';

export const MAX_NOTE_LENGTH = 2000;
export const MAX_LIST_NAME_LENGTH = 30;
export const ROUND_LENGTH = 10;
/** The id of the list that Favourite adds to. It always exists and has no record in `lists`. */
export const DEFAULT_LIST_ID = 'default';

/** Counts code points, so that a rare Han character or a simple emoji counts as one. */
export function countCharacters(text: string): number {
  return text.replace(/[\uD800-\uDBFF](?=[\uDC00-\uDFFF])/g, '').length;
}

function createTextSchema(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(
    z.minLength(1),
    z.refine((text) => text.length <= maxLength || countCharacters(text) <= maxLength),
  );
}

/** Milliseconds since the Unix epoch, up to the end of the year 9999. */
const timestampSchema = createIntegerSchema({ min: 0, max: Date.UTC(10_000, 0) - 1 });
const idSchema = z.string().check(z.regex(/^[\w-]{1,64}$/));
const countSchema = z.int().check(z.gte(0));

/**
 * The records that users create. `updatedAt` orders the versions of one record and changes on undo
 * and import, so screens display the other timestamps.
 */
const CONTENT_SCHEMAS = {
  settings: z
    .object({
      key: z.enum(Object.keys(SETTING_SCHEMAS) as SettingKey[]),
      value: z.unknown(),
      updatedAt: timestampSchema,
    })
    .check(
      z.refine(({ key, value }) => SETTING_SCHEMAS[key].safeParse(value).success, {
        path: ['value'],
      }),
    ),
  reads: z.object({
    id: idSchema,
    surnameId: surnameIdSchema,
    at: timestampSchema,
    updatedAt: timestampSchema,
  }),
  lists: z.object({
    id: idSchema,
    name: createTextSchema(MAX_LIST_NAME_LENGTH),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  favourites: z.object({
    listId: idSchema,
    surnameId: surnameIdSchema,
    addedAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  notes: z.object({
    id: idSchema,
    surnameId: surnameIdSchema,
    body: createTextSchema(MAX_NOTE_LENGTH),
    editedAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  progress: z.object({
    surnameId: surnameIdSchema,
    state: z.enum(['new', 'known', 'mastered']),
    /** The spaced-repetition card, or `null` before the first Known or Again. */
    review: z.nullable(
      z.object({
        phase: z.enum(['learning', 'review', 'relearning']),
        dueAt: timestampSchema,
        reviewedAt: timestampSchema,
        stability: z.number().check(z.gt(0)),
        difficulty: z.number().check(z.gte(1), z.lte(10)),
        learningStep: countSchema,
        reviewCount: countSchema,
        lapseCount: countSchema,
      }),
    ),
    updatedAt: timestampSchema,
  }),
  marks: z.object({ lineNumber: lineNumberSchema, updatedAt: timestampSchema }),
  scores: z.object({
    mode: z.enum(ACADEMY_MODES),
    score: createIntegerSchema({ min: 0, max: ROUND_LENGTH }),
    at: timestampSchema,
    updatedAt: timestampSchema,
  }),
  shortlist: z.object({
    surnameId: surnameIdSchema,
    /** In simplified characters. */
    givenName: createTextSchema(2),
    addedAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
};

export type ContentCollection = keyof typeof CONTENT_SCHEMAS;
export const CONTENT_COLLECTIONS = Object.keys(CONTENT_SCHEMAS) as ContentCollection[];

export const RECORD_SCHEMAS = {
  ...CONTENT_SCHEMAS,
  /** The deletion of a record, kept so that sync does not restore it. */
  tombstones: z.object({
    collection: z.enum(CONTENT_COLLECTIONS),
    key: z.string(),
    deletedAt: timestampSchema,
  }),
  undoEntries: z.object({
    id: idSchema,
    kind: z.enum(['favourite', 'list', 'note', 'history', 'notes', 'progress', 'shortlist']),
    expiresAt: timestampSchema,
  }),
  /** The payload of an undo entry, one record at a time, so that no storage row grows large. */
  undoRecords: z
    .object({
      undoId: idSchema,
      collection: z.enum(CONTENT_COLLECTIONS),
      key: z.string(),
      record: z.unknown(),
    })
    .check(
      z.refine(({ collection, record }) => CONTENT_SCHEMAS[collection].safeParse(record).success),
    ),
};

export type Collection = keyof typeof RECORD_SCHEMAS;
export const COLLECTIONS = Object.keys(RECORD_SCHEMAS) as Collection[];

export type Records = { [Name in Collection]: z.infer<(typeof RECORD_SCHEMAS)[Name]> };

const KEY_GETTERS: { [Name in Collection]: (record: Records[Name]) => string } = {
  settings: ({ key }) => key,
  reads: ({ id }) => id,
  lists: ({ id }) => id,
  favourites: ({ listId, surnameId }) => `${listId}:${surnameId}`,
  notes: ({ id }) => id,
  progress: ({ surnameId }) => String(surnameId),
  marks: ({ lineNumber }) => String(lineNumber),
  scores: ({ mode }) => mode,
  shortlist: ({ surnameId, givenName }) => `${surnameId}:${givenName}`,
  tombstones: ({ collection, key }) => getTombstoneKey(collection, key),
  undoEntries: ({ id }) => id,
  undoRecords: ({ undoId, collection, key }) => `${undoId}:${collection}:${key}`,
};

export function getTombstoneKey(collection: ContentCollection, recordKey: string): string {
  return `${collection}:${recordKey}`;
}

export function getRecordKey<Name extends Collection>(
  collection: Name,
  record: Records[Name],
): string {
  return KEY_GETTERS[collection](record);
}
