import { z } from 'zod';

import {
  COUPLET_PROVENANCES,
  DISTRIBUTION_PERIODS,
  DISTRIBUTION_TIERS,
  ELEMENTS,
  ERAS,
  ORIGIN_TAGS,
  PROVINCE_CODES,
  SOURCE_LICENCES,
  SPELLING_LANGUAGES,
  SPELLING_REGIONS,
} from '@/catalog/vocabulary';

const hanziSchema = z.string().regex(/^\p{Script=Han}+$/u, 'Expected Han characters only');
const pinyinSchema = z
  .string()
  .regex(
    /^[a-züāáǎàēéěèīíǐìōóǒòūúǔùǖǘǚǜ]+( [a-züāáǎàēéěèīíǐìōóǒòūúǔùǖǘǚǜ]+)?$/,
    'Expected lowercase pinyin with tone marks, one space between syllables',
  );
const coupletLineSchema = z
  .string()
  .regex(/^[\p{Script=Han}，]+$/u, 'Expected Han characters and full-width commas only');
const englishSchema = z.string().regex(/[A-Za-z]/, 'Expected English text');
const provinceSchema = z.enum(PROVINCE_CODES);

export const authoredTextSchema = z.strictObject({
  zh: z.string().regex(/\p{Script=Han}/u, 'Expected Chinese text'),
  en: englishSchema,
});
export type AuthoredText = z.infer<typeof authoredTextSchema>;

const spellingSchema = z
  .strictObject({
    text: z.string().regex(/^\p{Lu}[\p{Script=Latin}' -]*$/u, 'Expected a capitalised spelling'),
    languages: z.array(z.enum(SPELLING_LANGUAGES)).default([]),
    regions: z.array(z.enum(SPELLING_REGIONS)).default([]),
  })
  .refine(
    ({ languages, regions }) => languages.length + regions.length > 0,
    'Expected at least one value in languages or regions',
  );

const distributionSchema = z.strictObject({
  period: z.enum(DISTRIBUTION_PERIODS),
  source: z.string(),
  provinceGroups: z
    .array(
      z.strictObject({
        tier: z.enum(DISTRIBUTION_TIERS),
        provinces: z.array(provinceSchema).min(1),
        share: z.number().gt(0).max(1).nullable(),
      }),
    )
    .min(1),
});

/** One file of `content/surnames/`. `docs/content.md` describes each field. */
export const entrySchema = z.strictObject({
  id: z.int().positive(),
  hanzi: hanziSchema,
  traditional: hanziSchema,
  variantForms: z.array(hanziSchema),
  pinyin: pinyinSchema,
  alternateReadings: z.array(pinyinSchema),
  element: z.enum(ELEMENTS),
  popRank: z.int().min(1).max(400).nullable(),
  countedWithId: z.int().positive().optional(),
  population: z
    .strictObject({
      count: z.int().positive(),
      year: z.int(),
      topProvince: provinceSchema.nullable(),
      source: z.string(),
    })
    .optional(),
  originTag: z.enum(ORIGIN_TAGS),
  otherOriginTags: z.array(z.enum(ORIGIN_TAGS)),
  englishMeaning: englishSchema.nullable(),
  spellings: z.array(spellingSchema),
  trivia: authoredTextSchema,
  origins: z.array(authoredTextSchema).min(1),
  commanderies: z.array(z.strictObject({ name: hanziSchema, province: provinceSchema.nullable() })),
  halls: z.array(z.strictObject({ name: hanziSchema, note: authoredTextSchema.optional() })),
  migration: z.array(authoredTextSchema),
  figures: z.array(
    z.strictObject({ name: authoredTextSchema, era: z.enum(ERAS), note: authoredTextSchema }),
  ),
  distribution: z.array(distributionSchema),
  couplets: z
    .array(
      z.strictObject({
        firstLine: coupletLineSchema,
        secondLine: coupletLineSchema,
        en: englishSchema,
        provenance: z.enum(COUPLET_PROVENANCES),
      }),
    )
    .min(1),
  culturalNote: authoredTextSchema,
  /** As `content/traditional-overrides.yaml`, for the text of this entry only. */
  traditionalOverrides: z.record(z.string(), z.string()).optional(),
  sources: z.array(z.string()).min(1),
});
export type Entry = z.infer<typeof entrySchema>;

/** One file of `content/sources/`; the file name is the source id. */
export const sourceSchema = z.strictObject({
  title: authoredTextSchema,
  credit: authoredTextSchema,
  licence: z.enum(SOURCE_LICENCES),
});
export type AuthoredSource = z.infer<typeof sourceSchema>;
