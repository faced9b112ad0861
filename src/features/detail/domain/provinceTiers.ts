import type { ProvinceGroup } from '@/catalog/types';
import { DISTRIBUTION_TIERS, type DistributionTier, type ProvinceCode } from '@/catalog/vocabulary';

export const TIER_OPACITIES: Record<DistributionTier, number> = {
  top: 1,
  main: 0.62,
  secondary: 0.3,
};

/** Returns the highest tier that lists the province. */
export function getProvinceTier(
  groups: readonly ProvinceGroup[],
  code: ProvinceCode,
): DistributionTier | undefined {
  return DISTRIBUTION_TIERS.find((tier) =>
    groups.some((group) => group.tier === tier && group.provinces.includes(code)),
  );
}
