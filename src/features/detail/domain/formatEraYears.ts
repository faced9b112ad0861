import type { i18n as I18n } from 'i18next';

import type { Era } from '@/catalog/vocabulary';
import type { UiLanguage } from '@/i18n/languages';

/** The conventional dates, negative for BC. */
const ERA_YEARS: Record<Era, [startYear: number, endYear: number] | null> = {
  legendary: null,
  xia: null,
  shang: [-1600, -1046],
  westernZhou: [-1046, -771],
  zhou: [-1046, -256],
  springAutumn: [-770, -476],
  warringStates: [-475, -221],
  qin: [-221, -206],
  westernHan: [-206, 9],
  han: [-206, 220],
  easternHan: [25, 220],
  threeKingdoms: [220, 280],
  jin: [266, 420],
  sixteenKingdoms: [304, 439],
  northernSouthern: [420, 589],
  sui: [581, 618],
  tang: [618, 907],
  fiveDynasties: [907, 960],
  liao: [916, 1125],
  song: [960, 1279],
  westernXia: [1038, 1227],
  jurchenJin: [1115, 1234],
  yuan: [1271, 1368],
  ming: [1368, 1644],
  qing: [1644, 1912],
  modern: null,
};
/** Earlier dates are estimates. */
const FIRST_EXACT_YEAR = -841;

/** Returns `null` for an era without dates. */
export function formatEraYears({ t }: I18n, era: Era, lng: UiLanguage): string | null {
  const years = ERA_YEARS[era];
  if (!years) return null;
  const [startYear, endYear] = years;
  const options = { lng, start: Math.abs(startYear), end: Math.abs(endYear) };
  if (startYear < FIRST_EXACT_YEAR) return t('detail:years.estimatedBc', options);
  if (endYear < 0) return t('detail:years.bc', options);
  if (startYear < 0) return t('detail:years.bcToAd', options);
  return `${startYear}–${endYear}`;
}
