import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FontScaleControl } from '@/catalog/components/FontScaleControl';
import { useReadingModeControl } from '@/catalog/useReadingModeControl';
import { ChipGroup } from '@/design-system/components/ChipGroup';
import { Overline } from '@/design-system/components/Overline';

export function TextOptions(): ReactElement {
  const { t } = useTranslation('catalog');
  const readingModeControl = useReadingModeControl();
  return (
    <>
      <Overline title={readingModeControl.label} />
      <ChipGroup {...readingModeControl} />
      <Overline title={t('fontSize.label')} />
      <FontScaleControl />
    </>
  );
}
