import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createJsonAssetQuery } from '@/catalog/queries';
import type { LicenceText } from '@/catalog/types';
import { QueryContent } from '@/design-system/components/QueryContent';
import { RowGroup } from '@/design-system/components/RowGroup';
import { useServices } from '@/platform/ServicesContext';
import { licenceTextsAsset } from '@generated/licenceTextsAsset';

import { LicenceTextRow } from './LicenceTextRow';

export function LicenceTextGroup(): ReactElement {
  const { t } = useTranslation('dataHub');
  const query = useQuery(
    createJsonAssetQuery<LicenceText[]>(useServices().assets, licenceTextsAsset),
  );
  return (
    <QueryContent query={query} errorTitle={t('credits.licenceTexts')}>
      {(licences) => (
        <RowGroup title={t('credits.licenceTexts')}>
          {licences.map((licence) => (
            <LicenceTextRow key={licence.name} {...licence} />
          ))}
        </RowGroup>
      )}
    </QueryContent>
  );
}
