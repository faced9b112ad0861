import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getUniqueName } from '@/catalog/surnameText';
import type { Surname } from '@/catalog/types';
import { Button } from '@/design-system/components/Button';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { useOpenDetail } from '@/routes/useOpenDetail';

interface DetailLinkProps {
  surname: Surname;
  className?: string;
}

export function DetailLink({ surname, className }: DetailLinkProps): ReactElement {
  const { t } = useTranslation('academy');
  const { script } = useTheme();
  const openDetail = useOpenDetail();
  return (
    <Button
      variant="text"
      label={t('readAbout', { name: getUniqueName(surname, script) })}
      onPress={() => openDetail(surname)}
      className={className}
    />
  );
}
