/** Closed value sets shared by the content schema, the generated assets and the screens. */

export const ELEMENTS = ['metal', 'wood', 'water', 'fire', 'earth'] as const;
export type FiveElement = (typeof ELEMENTS)[number];

export const POPULATION_BANDS = ['top10', 'top100', 'top300', 'rare'] as const;
export type PopulationBand = (typeof POPULATION_BANDS)[number];

export const ORIGIN_TAGS = [
  'ancientClan',
  'state',
  'fief',
  'residence',
  'ancestorName',
  'office',
  'title',
  'occupation',
  'nonHan',
  'adopted',
  'uncertain',
] as const;
export type OriginTag = (typeof ORIGIN_TAGS)[number];

/** In chronological order. `zhou` and `han` apply where a source names no narrower period. */
export const ERAS = [
  'legendary',
  'xia',
  'shang',
  'westernZhou',
  'zhou',
  'springAutumn',
  'warringStates',
  'qin',
  'westernHan',
  'han',
  'easternHan',
  'threeKingdoms',
  'jin',
  'sixteenKingdoms',
  'northernSouthern',
  'sui',
  'tang',
  'fiveDynasties',
  'liao',
  'song',
  'westernXia',
  'jurchenJin',
  'yuan',
  'ming',
  'qing',
  'modern',
] as const;
export type Era = (typeof ERAS)[number];

export const SPELLING_REGIONS = [
  'mainland',
  'taiwan',
  'hongKong',
  'macau',
  'singapore',
  'malaysia',
  'indonesia',
  'philippines',
  'vietnam',
  'korea',
  'northAmerica',
] as const;
export type SpellingRegion = (typeof SPELLING_REGIONS)[number];

export const SPELLING_LANGUAGES = [
  'mandarin',
  'cantonese',
  'taishanese',
  'hokkien',
  'teochew',
  'hakka',
  'hainanese',
  'fuzhounese',
  'shanghainese',
  'vietnamese',
  'korean',
] as const;
export type SpellingLanguage = (typeof SPELLING_LANGUAGES)[number];

/** In chronological order. */
export const DISTRIBUTION_PERIODS = ['origin', 'song', 'ming', 'modern'] as const;
export type DistributionPeriod = (typeof DISTRIBUTION_PERIODS)[number];

/** The provinces and the share of `main` include those of `top`. */
export const DISTRIBUTION_TIERS = ['top', 'main', 'secondary'] as const;
export type DistributionTier = (typeof DISTRIBUTION_TIERS)[number];

export const COUPLET_PROVENANCES = ['traditional', 'composed', 'general'] as const;
export type CoupletProvenance = (typeof COUPLET_PROVENANCES)[number];

/** ISO 3166-2 codes. */
// prettier-ignore
export const PROVINCE_CODES = [
  'CN-AH', 'CN-BJ', 'CN-CQ', 'CN-FJ', 'CN-GD', 'CN-GS', 'CN-GX', 'CN-GZ', 'CN-HA', 'CN-HB',
  'CN-HE', 'CN-HI', 'CN-HK', 'CN-HL', 'CN-HN', 'CN-JL', 'CN-JS', 'CN-JX', 'CN-LN', 'CN-MO',
  'CN-NM', 'CN-NX', 'CN-QH', 'CN-SC', 'CN-SD', 'CN-SH', 'CN-SN', 'CN-SX', 'CN-TJ', 'CN-TW',
  'CN-XJ', 'CN-XZ', 'CN-YN', 'CN-ZJ',
] as const;
export type ProvinceCode = (typeof PROVINCE_CODES)[number];

/** `factsOnly` marks a work from which only facts, and no text, were taken. */
export const SOURCE_LICENCES = ['publicDomain', 'ccBySa', 'unicode', 'mit', 'factsOnly'] as const;
export type SourceLicence = (typeof SOURCE_LICENCES)[number];
