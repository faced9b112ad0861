import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SurnamePicker } from '@/catalog/components/SurnamePicker';
import type { Surname } from '@/catalog/types';
import { CenteredHeading } from '@/design-system/components/CenteredHeading';
import { useSetSetting } from '@/user-data/hooks';

export function SurnamePage({ onComplete }: { onComplete: () => void }): ReactElement {
  const { t } = useTranslation('onboarding');
  const setSetting = useSetSetting();

  function selectSurname({ id }: Surname): void {
    setSetting('mySurnameId', id);
    onComplete();
  }

  return (
    <SurnamePicker
      heading={<CenteredHeading title={t('surnameTitle')} message={t('surnameMessage')} />}
      onSelect={selectSurname}
    />
  );
}
