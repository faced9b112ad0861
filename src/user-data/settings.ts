import * as z from 'zod/mini';

import { ACCENTS } from '@/design-system/tokens/colors';
import { SCRIPTS, UI_LANGUAGES } from '@/i18n/languages';
import { BROWSE_DIMENSIONS } from '@/routes/dimensions';

export const SURNAME_COUNT = 967;
export const CLASSIC_LINE_COUNT = 142;
export const MAX_SPELLING_LENGTH = 20;

export const THEME_MODES = ['system', 'light', 'dark'] as const;
export const READING_MODES = ['bilingual', 'zh', 'en'] as const;
export const PHONETIC_SYSTEMS = ['pinyin', 'zhuyin'] as const;
export const SURNAME_LAYOUTS = ['card', 'grid', 'list'] as const;
export const SHORTCUTS = ['recite', 'academy', 'stats', 'handwriting', 'naming', 'browse'] as const;
export const FAVOURITE_GROUPINGS = ['none', 'initial', 'element'] as const;
export const FAVOURITE_SORT_ORDERS = ['dateAdded', 'classic', 'pinyin', 'strokes'] as const;

export const FONT_SCALE_RANGE = { min: 0.8, max: 1.6, step: 0.1 } as const;
export const SPEECH_RATE_RANGE = { min: 0.5, max: 1.5, step: 0.1 } as const;
export const PHONE_COLUMN_RANGE = { min: 2, max: 4 } as const;
export const TABLET_COLUMN_RANGE = { min: 3, max: 8 } as const;

interface NumberRange {
  min: number;
  max: number;
}

function createNumberSchema({ min, max }: NumberRange): z.ZodMiniNumber<number> {
  return z.number().check(z.gte(min), z.lte(max));
}

export function createIntegerSchema({ min, max }: NumberRange): z.ZodMiniNumber<number> {
  // Loading validates several integers in each record, and one check is faster than three.
  return z
    .number()
    .check(z.refine((value) => Number.isInteger(value) && value >= min && value <= max));
}

export const surnameIdSchema = createIntegerSchema({ min: 1, max: SURNAME_COUNT });
/** Lines count from 1. */
export const lineNumberSchema = createIntegerSchema({ min: 1, max: CLASSIC_LINE_COUNT });

/** Preferences and single-valued user state. Each key is stored and merged as its own record. */
export const SETTING_SCHEMAS = {
  /** `null` follows the device. */
  uiLanguage: z.nullable(z.enum(UI_LANGUAGES)),
  englishScript: z.enum(SCRIPTS),
  readingMode: z.enum(READING_MODES),
  showPinyin: z.boolean(),
  phoneticSystem: z.enum(PHONETIC_SYSTEMS),
  showEnglish: z.boolean(),
  fontScale: createNumberSchema(FONT_SCALE_RANGE),
  theme: z.enum(THEME_MODES),
  accent: z.enum(ACCENTS),
  phoneColumnCount: createIntegerSchema(PHONE_COLUMN_RANGE),
  tabletColumnCount: createIntegerSchema(TABLET_COLUMN_RANGE),
  shortcuts: z
    .array(z.enum(SHORTCUTS))
    .check(z.refine((shortcuts) => new Set(shortcuts).size === shortcuts.length)),
  /** HH:mm, or `null` when the daily reminder is off. */
  notifyTime: z.nullable(z.iso.time({ precision: -1 })),
  cloudSync: z.boolean(),
  indexSearch: z.boolean(),
  hasCompletedOnboarding: z.boolean(),
  mySurnameId: z.nullable(surnameIdSchema),
  /** The spelling by which the user found their surname, such as Teoh. */
  familySpelling: z.nullable(
    z.object({
      surnameId: surnameIdSchema,
      text: z.string().check(z.minLength(1), z.maxLength(MAX_SPELLING_LENGTH)),
    }),
  ),
  streak: z.nullable(z.object({ count: z.int().check(z.gte(1)), lastDate: z.iso.date() })),
  browseDimension: z.enum(BROWSE_DIMENSIONS),
  browseLayout: z.enum(SURNAME_LAYOUTS),
  browsePosition: z.nullable(
    z.object({ dimension: z.enum(BROWSE_DIMENSIONS), surnameId: surnameIdSchema }),
  ),
  favouriteLayout: z.enum(SURNAME_LAYOUTS),
  favouriteGrouping: z.enum(FAVOURITE_GROUPINGS),
  favouriteSortOrder: z.enum(FAVOURITE_SORT_ORDERS),
  reciteLine: lineNumberSchema,
  speechRate: createNumberSchema(SPEECH_RATE_RANGE),
  chineseVoiceId: z.nullable(z.string()),
  englishVoiceId: z.nullable(z.string()),
  continuousPlay: z.boolean(),
  showLiveActivity: z.boolean(),
  studyScope: z.union([
    z.object({ kind: z.enum(['top100', 'classic', 'all', 'markedLines']) }),
    z.object({ kind: z.literal('list'), listId: z.string() }),
  ]),
};

export type SettingKey = keyof typeof SETTING_SCHEMAS;
export type Settings = { [Key in SettingKey]: z.infer<(typeof SETTING_SCHEMAS)[Key]> };

export type ReadingMode = Settings['readingMode'];
export type SurnameLayout = Settings['browseLayout'];
export type Shortcut = Settings['shortcuts'][number];

export const DEFAULT_SETTINGS: Settings = {
  uiLanguage: null,
  englishScript: 'simplified',
  readingMode: 'bilingual',
  showPinyin: true,
  phoneticSystem: 'pinyin',
  showEnglish: true,
  fontScale: 1,
  theme: 'system',
  accent: 'red',
  phoneColumnCount: 4,
  tabletColumnCount: 6,
  shortcuts: [...SHORTCUTS],
  notifyTime: null,
  cloudSync: false,
  indexSearch: false,
  hasCompletedOnboarding: false,
  mySurnameId: null,
  familySpelling: null,
  streak: null,
  browseDimension: 'classicOrder',
  browseLayout: 'grid',
  browsePosition: null,
  favouriteLayout: 'list',
  favouriteGrouping: 'none',
  favouriteSortOrder: 'dateAdded',
  reciteLine: 1,
  speechRate: 1,
  chineseVoiceId: null,
  englishVoiceId: null,
  continuousPlay: false,
  showLiveActivity: false,
  studyScope: { kind: 'top100' },
};
