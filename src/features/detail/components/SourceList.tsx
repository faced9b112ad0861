import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Caption } from './Caption';
import { formatSource } from '../domain/paragraphs';

export function SourceList({ sourceIds }: { sourceIds: readonly string[] }): ReactElement {
  const { t, i18n } = useTranslation('detail');
  return (
    <>
      <View className="gap-1.5">
        {sourceIds.map((sourceId) => (
          <Caption key={sourceId} formatMessage={(lng) => formatSource(i18n, sourceId, lng)} />
        ))}
      </View>
      <Caption formatMessage={(lng) => t('sourcesNote', { lng })} />
    </>
  );
}
