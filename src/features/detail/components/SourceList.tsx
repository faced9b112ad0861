import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';

import { ParagraphView } from './ParagraphView';
import { createSourceText } from '../domain/paragraphs';
import { useFormatSource } from '../hooks/useFormatSource';

export function SourceList({ sourceIds }: { sourceIds: readonly string[] }): ReactElement {
  const { t, i18n } = useTranslation('detail');
  const formatSource = useFormatSource();
  return (
    <View className="gap-1.5">
      {sourceIds.map((sourceId) => (
        <ParagraphView key={sourceId} text={createSourceText(i18n, sourceId)}>
          <AppText variant="caption" color="foregroundMuted">
            {formatSource(sourceId)}
          </AppText>
        </ParagraphView>
      ))}
      <AppText variant="caption" color="foregroundSubtle" className="pt-2">
        {t('sourcesNote')}
      </AppText>
    </View>
  );
}
