import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/design-system/components/IconButton';
import { Sheet } from '@/design-system/components/Sheet';

import { TextOptions } from './TextOptions';

export function TextOptionsButton(): ReactElement {
  const { t } = useTranslation('detail');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="text-outline" label={t('textOptions')} onPress={() => setIsOpen(true)} />
      <Sheet title={t('textOptions')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <TextOptions />
      </Sheet>
    </>
  );
}
