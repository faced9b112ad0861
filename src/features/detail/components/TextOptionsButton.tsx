import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FontScaleControl } from '@/catalog/components/FontScaleControl';
import { useReadingModeControl } from '@/catalog/useReadingModeControl';
import { ChipGroup } from '@/design-system/components/ChipGroup';
import { IconButton } from '@/design-system/components/IconButton';
import { Overline } from '@/design-system/components/Overline';
import { Sheet } from '@/design-system/components/Sheet';

export const TextOptionsButton = memo(function TextOptionsButton(): ReactElement {
  const { t } = useTranslation(['detail', 'catalog']);
  const readingModeControl = useReadingModeControl();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="text-outline" label={t('textOptions')} onPress={() => setIsOpen(true)} />
      <Sheet title={t('textOptions')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Overline title={readingModeControl.label} />
        <ChipGroup {...readingModeControl} />
        <Overline title={t('catalog:fontSize.label')} />
        <FontScaleControl />
      </Sheet>
    </>
  );
});
