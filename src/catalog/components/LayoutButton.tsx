import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/design-system/components/ChoiceSheet';
import type { IconName } from '@/design-system/components/Icon';
import { IconButton } from '@/design-system/components/IconButton';
import { SURNAME_LAYOUTS, type SurnameLayout } from '@/user-data/settings';

const LAYOUT_ICONS: Record<SurnameLayout, IconName> = {
  card: 'albums-outline',
  grid: 'grid-outline',
  list: 'list-outline',
};

interface LayoutButtonProps {
  value: SurnameLayout;
  onChange: (layout: SurnameLayout) => void;
}

export function LayoutButton({ value, onChange }: LayoutButtonProps): ReactElement {
  const { t } = useTranslation('catalog');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={LAYOUT_ICONS[value]}
        label={t('layout.label')}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        label={t('layout.label')}
        options={SURNAME_LAYOUTS.map((layout) => ({ value: layout, label: t(`layout.${layout}`) }))}
        value={value}
        onChange={onChange}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
