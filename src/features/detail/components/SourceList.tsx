import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';

import { useFormatSource } from '../hooks/useFormatSource';

export function SourceList({ sourceIds }: { sourceIds: readonly string[] }): ReactElement {
  const { t } = useTranslation('detail');
  const formatSource = useFormatSource();
  return (
    <View className="gap-1.5">
      {sourceIds.map((sourceId) => (
        <AppText key={sourceId} variant="caption" color="foregroundMuted">
          {formatSource(sourceId)}
        </AppText>
      ))}
      <AppText variant="caption" color="foregroundSubtle" className="pt-2">
        {t('sourcesNote')}
      </AppText>
    </View>
  );
}
