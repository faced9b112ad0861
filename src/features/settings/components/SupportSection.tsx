import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/design-system/components/RowGroup';
import { useServices } from '@/platform/ServicesContext';

import { ExternalLinkRow } from './ExternalLinkRow';

export function SupportSection(): ReactElement | null {
  const { t } = useTranslation('settings');
  const { store: storeUrl, tip: tipUrl } = useServices().appInfo.links;

  if (!storeUrl && !tipUrl) return null;
  return (
    <RowGroup title={t('section.support')}>
      {storeUrl && <ExternalLinkRow icon="star-outline" label={t('link.store')} url={storeUrl} />}
      {tipUrl && (
        <ExternalLinkRow icon="heart-outline" tint="red" label={t('link.tip')} url={tipUrl} />
      )}
    </RowGroup>
  );
}
