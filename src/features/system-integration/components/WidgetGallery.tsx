import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Columns } from '@/design-system/components/Columns';

import { WidgetPreview } from './WidgetPreview';

export function WidgetGallery(): ReactElement {
  const { t } = useTranslation('systemGuides');
  return (
    <View className="gap-4">
      <AppText color="foregroundMuted" className="px-1">
        {t('widgets.note')}
      </AppText>
      <Columns columnCount={2}>
        <WidgetPreview name="DailyWidget" />
        <WidgetPreview name="MineWidget" />
      </Columns>
      <WidgetPreview name="TriviaWidget" isWide />
      <WidgetPreview name="ProgressWidget" isWide />
    </View>
  );
}
