import type { i18n as I18n } from 'i18next';

import { getSurname } from '@/catalog/surnames';
import { formatSpellingUsage } from '@/catalog/surnameText';
import type { SurnameDetail } from '@/catalog/types';
import type { UiLanguage } from '@/i18n/languages';

interface SpellingItem {
  text: string;
  usage: string;
}

/** Lists each distinct spelling and variant form of the entry, with `familySpelling` first. */
export function listSpellings(
  i18n: I18n,
  detail: SurnameDetail,
  familySpelling: string | null,
  lng: UiLanguage,
): SpellingItem[] {
  const t = i18n.getFixedT(lng, ['detail', 'common']);
  const usages = new Map(
    detail.spellings.map((spelling) => [spelling.text, formatSpellingUsage(i18n, spelling, lng)]),
  );
  usages.set(
    detail.wadeGiles,
    [usages.get(detail.wadeGiles), t('wadeGiles')].filter(Boolean).join(t('common:listSeparator')),
  );
  for (const form of getSurname(detail.id).variantForms) usages.set(form, t('variantForm'));

  const items = Array.from(usages, ([text, usage]) => ({ text, usage }));
  return [
    ...items.filter(({ text }) => text === familySpelling),
    ...items.filter(({ text }) => text !== familySpelling),
  ];
}
