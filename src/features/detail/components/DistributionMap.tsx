import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useProvinceMap } from '@/catalog/queries';
import type { ProvinceGroup } from '@/catalog/types';
import { QueryContent } from '@/design-system/components/QueryContent';

import { ProvinceShapes } from './ProvinceShapes';

/** The size is fixed before the map loads, so that the sections below it do not move. */
const FRAME_STYLE = { aspectRatio: 20 / 17 };

export function DistributionMap({ groups }: { groups: readonly ProvinceGroup[] }): ReactElement {
  const { t } = useTranslation('detail');
  const mapQuery = useProvinceMap();
  return (
    <View className="w-full" style={!mapQuery.isError && FRAME_STYLE}>
      <QueryContent query={mapQuery} errorTitle={t('map.unavailable')}>
        {(map) => (
          <View accessible role="img" aria-label={t('map.label')} className="absolute inset-0">
            <ProvinceShapes map={map} groups={groups} />
          </View>
        )}
      </QueryContent>
    </View>
  );
}
