import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Distribution } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';

import { TIER_OPACITIES } from '../domain/provinceTiers';

/** The legend of the map, and its text equivalent. */
export function DistributionLegend({ distribution }: { distribution: Distribution }): ReactElement {
  const { t } = useTranslation(['detail', 'provinces', 'common']);
  const labelKey = distribution.period === 'origin' ? 'originTier' : 'tier';

  return (
    <View className="gap-2">
      {distribution.provinceGroups.map(({ tier, provinces, share }) => (
        <View key={tier} accessible>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <View
              className="h-3 w-3 rounded-xs bg-accent"
              style={{ opacity: TIER_OPACITIES[tier] }}
            />
            <AppText variant="labelStrong" className="shrink grow">
              {t(`map.${labelKey}.${tier}`)}
            </AppText>
            {share !== null && (
              <AppText variant="labelStrong" color="accent">
                {t(provinces.length > 1 ? 'map.groupShare' : 'map.share', {
                  percent: Number((share * 100).toFixed(2)),
                })}
              </AppText>
            )}
          </View>
          <AppText variant="label" color="foregroundMuted" className="pl-5">
            {provinces.map((code) => t(`provinces:${code}`)).join(t('common:listSeparator'))}
          </AppText>
        </View>
      ))}
    </View>
  );
}
