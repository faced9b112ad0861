import type { ReactElement } from 'react';
import { Circle, G, Path, Svg } from 'react-native-svg';

import type { ProvinceGroup, ProvinceMap } from '@/catalog/types';
import { DISTRIBUTION_TIERS, type DistributionTier } from '@/catalog/vocabulary';
import { useTheme } from '@/design-system/theme/ThemeContext';

import { getProvinceTier, TIER_OPACITIES } from '../domain/provinceTiers';

/** In map units. */
const BORDER_WIDTH = 2.5;
const SMALL_REGION_RADIUS = 8;

interface ProvinceShapesProps {
  map: ProvinceMap;
  groups: readonly ProvinceGroup[];
}

/** Draws one path for each tier, and a circle for each listed region that has no outline. */
export function ProvinceShapes({ map, groups }: ProvinceShapesProps): ReactElement {
  const { colors } = useTheme();
  const regions = map.provinces.map((province) => ({
    ...province,
    tier: getProvinceTier(groups, province.code),
  }));

  function joinPaths(tier: DistributionTier | undefined): string {
    return regions
      .filter((region) => region.tier === tier)
      .map(({ path }) => path)
      .join('');
  }

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${map.width} ${map.height}`}>
      <G
        fill={colors.accent}
        stroke={colors.card}
        strokeWidth={BORDER_WIDTH}
        strokeLinejoin="round"
      >
        <Path d={joinPaths(undefined)} fill={colors.outline} />
        {DISTRIBUTION_TIERS.map((tier) => {
          const path = joinPaths(tier);
          return path !== '' && <Path key={tier} d={path} fillOpacity={TIER_OPACITIES[tier]} />;
        })}
        {regions.map(
          ({ code, path, tier, center: [x, y] }) =>
            path === '' &&
            tier && (
              <Circle
                key={code}
                cx={x}
                cy={y}
                r={SMALL_REGION_RADIUS}
                fillOpacity={TIER_OPACITIES[tier]}
              />
            ),
        )}
      </G>
    </Svg>
  );
}
