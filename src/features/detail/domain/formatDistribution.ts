import type { i18n as I18n } from 'i18next';

import { formatPopulation } from '@/catalog/formatPopulation';
import type { Distribution, ProvinceGroup, SurnameDetail } from '@/catalog/types';
import type { UiLanguage } from '@/i18n/languages';

export type Population = NonNullable<SurnameDetail['population']>;

interface ProvinceGroupLabels {
  title: string;
  share: string | null;
  provinces: string;
}

export function formatProvinceGroup(
  { t }: I18n,
  { tier, provinces, share }: ProvinceGroup,
  { period, provinceGroups }: Distribution,
  lng: UiLanguage,
): ProvinceGroupLabels {
  const shareKey = provinces.length > 1 ? 'detail:map.groupShare' : 'detail:map.share';
  const tierKey = tier === 'secondary' && provinceGroups.length === 1 ? 'unranked' : tier;
  return {
    title: t(period === 'origin' ? `detail:map.originTier.${tier}` : `detail:map.tier.${tierKey}`, {
      lng,
    }),
    share: share === null ? null : t(shareKey, { lng, percent: Number((share * 100).toFixed(2)) }),
    provinces: provinces
      .map((code) => t(`provinces:${code}`, { lng }))
      .join(t('common:listSeparator', { lng })),
  };
}

/** Returns the legend of the map as sentences. */
export function formatDistribution(
  i18n: I18n,
  distribution: Distribution,
  lng: UiLanguage,
): string {
  return distribution.provinceGroups
    .map((group) => formatProvinceGroup(i18n, group, distribution, lng))
    .map((labels) =>
      i18n.t(labels.share ? 'detail:map.shareSentence' : 'detail:map.sentence', { lng, ...labels }),
    )
    .join('')
    .trim();
}

export function formatPopulationNote(
  { t }: I18n,
  { count, year, topProvince }: Population,
  lng: UiLanguage,
): string {
  const countSentence = t('detail:map.population', {
    lng,
    population: formatPopulation(count, lng),
    year,
  });
  if (!topProvince) return countSentence;
  const province = t(`provinces:${topProvince}`, { lng });
  return countSentence + t('detail:map.topProvince', { lng, province });
}
