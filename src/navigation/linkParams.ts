import * as z from 'zod/mini';

import { listBucketSurnames } from '@/catalog/buckets';
import { SURNAMES } from '@/catalog/surnames';
import { ACADEMY_MODES } from '@/routes/academyModes';
import { BROWSE_DIMENSIONS, type BucketAddress } from '@/routes/dimensions';
import type { RootParamList } from '@/routes/params';
import { lineNumberSchema, surnameIdSchema } from '@/user-data/settings';

const MAX_QUERY_LENGTH = 100;
const DIGITS_PATTERN = /^\d+$/;
const STROKE_COUNT_PATTERN = /^[1-9]\d?$/;

/** Parses an id or characters, or returns NaN. The traditional form has priority: it is unique. */
function parseSurnameId(text: string): number {
  if (DIGITS_PATTERN.test(text)) return Number(text);
  const surname =
    SURNAMES.find(({ traditional }) => traditional === text) ??
    SURNAMES.find(({ hanzi }) => hanzi === text);
  return surname?.id ?? NaN;
}

/** Any stroke count is valid, because the script decides which counts have surnames. */
function isValidBucket(address: BucketAddress): boolean {
  return address.dimension === 'strokes'
    ? STROKE_COUNT_PATTERN.test(address.bucketKey)
    : listBucketSurnames(address, 'simplified').length > 0;
}

const surnameId = z.pipe(z.pipe(z.string(), z.transform(parseSurnameId)), surnameIdSchema);
const line = z.pipe(
  z.pipe(z.string().check(z.regex(DIGITS_PATTERN)), z.transform(Number)),
  lineNumberSchema,
);
const dimension = z.enum([...BROWSE_DIMENSIONS, 'province']);

/** The parameters that a link can set. A screen that is not listed receives none. */
export const LINK_PARAM_SCHEMAS: {
  [Name in keyof RootParamList]?: z.ZodMiniType<NonNullable<RootParamList[Name]>>;
} = {
  Bucket: z
    .object({ dimension, bucketKey: z.string(), surnameId: z.optional(surnameId) })
    .check(z.refine(isValidBucket)),
  Detail: z.object({ surnameId, dimension: z.optional(dimension) }),
  Naming: z.object({ surnameId: z.optional(surnameId) }),
  NoteEditor: z.object({ surnameId }),
  Recite: z.object({ line: z.optional(line) }),
  Round: z.object({ mode: z.enum(ACADEMY_MODES) }),
  Search: z.object({ q: z.optional(z.string().check(z.maxLength(MAX_QUERY_LENGTH))) }),
  ShareCard: z.object({ surnameId }),
  SurnamePicker: z.object({ purpose: z.enum(['mySurname', 'naming']) }),
  Tracer: z.object({ surnameId }),
};
