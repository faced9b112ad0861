import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Distribution } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { ParagraphView } from './ParagraphView';
import { formatProvinceGroup } from '../domain/formatDistribution';
import { createDistributionText } from '../domain/paragraphs';
import { TIER_OPACITIES } from '../domain/provinceTiers';

/** The legend of the map, and its text equivalent. */
export function DistributionLegend({ distribution }: { distribution: Distribution }): ReactElement {
  const { i18n } = useTranslation();
  const { uiLanguage } = useReadingPreferences();

  return (
    <ParagraphView text={createDistributionText(i18n, distribution)} className="gap-2">
      {distribution.provinceGroups.map((group) => {
        const labels = formatProvinceGroup(i18n, group, distribution, uiLanguage);
        return (
          <View key={group.tier}>
            <View className="flex-row flex-wrap items-center gap-x-2">
              <View
                className="h-3 w-3 rounded-xs bg-accent"
                style={{ opacity: TIER_OPACITIES[group.tier] }}
              />
              <AppText variant="labelStrong" className="shrink grow">
                {labels.title}
              </AppText>
              {labels.share !== null && (
                <AppText variant="labelStrong" color="accent">
                  {labels.share}
                </AppText>
              )}
            </View>
            <AppText variant="label" color="foregroundMuted" className="pl-5">
              {labels.provinces}
            </AppText>
          </View>
        );
      })}
    </ParagraphView>
  );
}
