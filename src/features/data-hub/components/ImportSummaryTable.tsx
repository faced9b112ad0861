import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Callout } from '@/design-system/components/Callout';
import { RowGroup } from '@/design-system/components/RowGroup';
import { MAX_LIST_COUNT } from '@/user-data/favourites';

import type { CollectionChange, ImportSummary } from '../domain/summarizeImport';

export function ImportSummaryTable({ summary }: { summary: ImportSummary }): ReactElement | null {
  const { t } = useTranslation('dataHub');
  const { changes, listCount } = summary;
  if (changes.length === 0) return null;

  function formatChange({ addedCount, updatedCount }: CollectionChange): string {
    return [
      addedCount > 0 && t('import.added', { count: addedCount }),
      updatedCount > 0 && t('import.updated', { count: updatedCount }),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <>
      {listCount > MAX_LIST_COUNT && (
        <Callout title={t('import.listLimitTitle', { count: listCount })}>
          <AppText variant="label" color="foregroundMuted">
            {t('import.listLimitMessage', { limit: MAX_LIST_COUNT })}
          </AppText>
        </Callout>
      )}
      <RowGroup>
        {changes.map((change) => (
          <View
            key={change.collection}
            accessible
            className="flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-2.5"
          >
            <AppText>{t(`collection.${change.collection}`)}</AppText>
            <AppText variant="labelStrong" color="positive">
              {formatChange(change)}
            </AppText>
          </View>
        ))}
      </RowGroup>
    </>
  );
}
