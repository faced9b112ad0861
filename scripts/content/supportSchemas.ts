import { z } from 'zod';

import { authoredTextSchema } from './entrySchema';

export const classicSchema = z.array(
  z.strictObject({ text: z.string(), surnameIds: z.array(z.int()), pinyin: z.string().optional() }),
);

export const solarTermsSchema = z
  .array(z.strictObject({ name: authoredTextSchema, note: authoredTextSchema }))
  .length(24);

const monthSchema = z.int().min(1).max(12);

export const occasionsSchema = z.array(
  z.strictObject({
    date: z.union([
      z.strictObject({ solarTerm: z.string(), dayOffset: z.int().default(0) }),
      z.strictObject({
        lunarMonth: monthSchema,
        lunarDay: z.int().min(1).max(29),
        dayOffset: z.int().default(0),
      }),
      z.strictObject({ month: monthSchema, day: z.int().min(1).max(31) }),
    ]),
    name: authoredTextSchema,
    surname: z.string(),
    trivia: authoredTextSchema,
    sources: z.array(z.string()).min(1),
  }),
);

export const strokeCorrectionsSchema = z.strictObject({
  strokeOrders: z.record(z.string(), z.array(z.int().positive())),
  strokeCounts: z.record(z.string(), z.int().positive()),
});

export const stringMapSchema = z.record(z.string(), z.string());
