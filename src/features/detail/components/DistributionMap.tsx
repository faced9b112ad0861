import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import type { ProvinceGroup, ProvinceMap } from '@/catalog/types';
import { useTheme } from '@/design-system/theme/ThemeContext';

import { getProvinceTier, TIER_OPACITIES } from '../domain/provinceTiers';

/** In map units. */
const BORDER_WIDTH = 2.5;
const SMALL_REGION_RADIUS = 8;

interface DistributionMapProps {
  map: ProvinceMap;
  groups: readonly ProvinceGroup[];
}

export function DistributionMap({ map, groups }: DistributionMapProps): ReactElement {
  const { t } = useTranslation('detail');
  const { colors } = useTheme();
  const regions = map.provinces.map((province) => {
    const tier = getProvinceTier(groups, province.code);
    const paint = {
      fill: tier ? colors.accent : colors.outline,
      fillOpacity: tier ? TIER_OPACITIES[tier] : 1,
      stroke: colors.card,
      strokeWidth: BORDER_WIDTH,
    };
    return { ...province, tier, paint };
  });

  return (
    <View
      accessible
      role="img"
      aria-label={t('map.label')}
      style={{ aspectRatio: map.width / map.height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${map.width} ${map.height}`}>
        {regions
          .filter(({ path }) => path !== '')
          .map(({ code, path, paint }) => (
            <Path key={code} d={path} strokeLinejoin="round" {...paint} />
          ))}
        {regions
          .filter(({ path, tier }) => path === '' && tier)
          .map(({ code, center: [x, y], paint }) => (
            <Circle key={code} cx={x} cy={y} r={SMALL_REGION_RADIUS} {...paint} />
          ))}
      </Svg>
    </View>
  );
}
