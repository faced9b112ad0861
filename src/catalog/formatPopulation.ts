import type { UiLanguage } from '@/i18n/languages';

const MILLION = 1_000_000;
const TEN_THOUSAND = 10_000;

/** Formats `count` in the unit that each language uses: 61.3 million, 6130 万. */
export function formatPopulation(count: number, language: UiLanguage): string {
  if (language === 'en')
    return count >= MILLION ? `${count / MILLION} million` : count.toLocaleString('en');
  if (count < TEN_THOUSAND) return `${count} `;
  return `${count / TEN_THOUSAND} ${language === 'zh-Hant' ? '萬' : '万'}`;
}
