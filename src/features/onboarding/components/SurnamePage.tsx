import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SurnamePicker } from '@/catalog/components/SurnamePicker';
import { useSetMySurname } from '@/catalog/mySurname';
import type { Surname } from '@/catalog/types';
import { CenteredHeading } from '@/design-system/components/CenteredHeading';

export function SurnamePage({ onComplete }: { onComplete: () => void }): ReactElement {
  const { t } = useTranslation('onboarding');
  const setMySurname = useSetMySurname();

  function selectSurname(surname: Surname, spelling?: string): void {
    setMySurname(surname, spelling);
    onComplete();
  }

  return (
    <SurnamePicker
      heading={<CenteredHeading title={t('surnameTitle')} message={t('surnameMessage')} />}
      onSelect={selectSurname}
    />
  );
}
