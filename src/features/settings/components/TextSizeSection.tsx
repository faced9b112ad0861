import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FontScaleControl } from '@/catalog/components/FontScaleControl';
import { ReadingSample } from '@/catalog/components/ReadingSample';
import { RowGroup } from '@/design-system/components/RowGroup';

export function TextSizeSection(): ReactElement {
  const { t } = useTranslation('catalog');
  return (
    <RowGroup title={t('fontSize.label')}>
      <View className="p-3">
        <FontScaleControl />
      </View>
      <View className="px-4 py-3">
        <ReadingSample />
      </View>
    </RowGroup>
  );
}
