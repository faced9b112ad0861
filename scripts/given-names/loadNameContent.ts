import path from 'node:path';

import { z } from 'zod';

import { ELEMENTS, ERAS } from '@/catalog/vocabulary';
import { GENDERS, type Gender } from '@/features/naming/domain/types';

import { authoredTextSchema } from '../content/entrySchema';
import { readYamlFile } from '../content/loadContent';
import { stringMapSchema } from '../content/supportSchemas';

const { zh: chineseSchema, en: englishSchema } = authoredTextSchema.shape;
const characterSchema = z.string().regex(/^\p{Script=Han}$/u, 'Expected one Han character');
const givenNameSchema = z
  .string()
  .regex(/^\p{Script=Han}{1,2}$/u, 'Expected one or two Han characters');
const soundsByWordSchema = z.record(
  chineseSchema,
  z.string().regex(/^[a-zü]+( [a-zü]+)*$/, 'Expected lowercase pinyin without tone marks'),
);

const namesSchema = z.array(authoredTextSchema.extend({ name: givenNameSchema }));

const charactersSchema = z.record(
  characterSchema,
  z.strictObject({
    traditional: characterSchema.optional(),
    variants: chineseSchema.optional(),
    pinyin: z
      .string()
      .regex(/^[a-zü]*[āáǎàēéěèīíǐìōóǒòūúǔùǖǘǚǜ][a-z]*$/, 'Expected one syllable with a tone mark'),
    element: z.enum(ELEMENTS),
  }),
);

const citationsSchema = z.array(
  z.strictObject({
    source: chineseSchema,
    title: chineseSchema,
    line: chineseSchema,
    en: englishSchema,
    names: z.array(givenNameSchema).min(1),
  }),
);

const sourcesSchema = z.record(
  chineseSchema,
  z.strictObject({
    en: englishSchema,
    era: z.enum(ERAS).optional(),
    titles: z.record(chineseSchema, englishSchema),
  }),
);

const exclusionsSchema = z.strictObject({
  homophones: soundsByWordSchema,
  everydayWords: soundsByWordSchema,
  negations: soundsByWordSchema,
  qualities: soundsByWordSchema,
  namesakes: soundsByWordSchema,
  exactNames: z.array(chineseSchema),
});

export interface NameContent {
  directory: string;
  names: (z.infer<typeof namesSchema>[number] & { gender: Gender })[];
  characters: z.infer<typeof charactersSchema>;
  citations: z.infer<typeof citationsSchema>;
  sources: z.infer<typeof sourcesSchema>;
  exclusions: z.infer<typeof exclusionsSchema>;
  traditionalOverrides: Record<string, string>;
}

/** Parses `given-names/` against its schemas. `validateNameContent` checks the other rules. */
export function loadNameContent(contentDirectory: string): NameContent {
  const directory = path.join(contentDirectory, 'given-names');
  const readFile = <Value>(name: string, schema: z.ZodType<Value>): Value =>
    readYamlFile(path.join(directory, `${name}.yaml`), schema);
  return {
    directory,
    names: GENDERS.flatMap((gender) =>
      readFile(gender, namesSchema).map((name) => ({ ...name, gender })),
    ),
    characters: readFile('characters', charactersSchema),
    citations: readFile('citations', citationsSchema),
    sources: readFile('sources', sourcesSchema),
    exclusions: readFile('exclusions', exclusionsSchema),
    traditionalOverrides: readFile('traditional-overrides', stringMapSchema),
  };
}
