import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { createJsonAssetQuery } from '@/catalog/queries';
import type { SearchIndex } from '@/catalog/search/searchTypes';
import { useServices } from '@/platform/ServicesContext';
import { useSetting } from '@/user-data/hooks';
import { useReadingPreferences } from '@/user-data/readingPreferences';
import { searchIndexAsset } from '@generated/searchIndexAsset';

import { useDeferredTask } from './useDeferredTask';
import { createSearchItems } from '../domain/searchItems';

/** Applies the `indexSearch` setting. It also runs at each launch, to finish an interrupted change. */
export function useSearchIndexSync(): void {
  const { t, i18n } = useTranslation('systemIntegration');
  const { assets, searchIndex } = useServices();
  const preferences = useReadingPreferences();
  const isEnabled = useSetting('indexSearch');
  const mySurnameId = useSetting('mySurnameId');

  const syncIndex = useCallback(async () => {
    if (!searchIndex) return;
    if (!isEnabled) return searchIndex.removeAllItems();
    const { terms } = await createJsonAssetQuery<SearchIndex>(assets, searchIndexAsset).queryFn();
    return searchIndex.replaceItems(createSearchItems(terms, { i18n, preferences, mySurnameId }));
  }, [searchIndex, isEnabled, assets, i18n, preferences, mySurnameId]);

  useDeferredTask(syncIndex, t(isEnabled ? 'indexFailed' : 'indexRemovalFailed'));
}
